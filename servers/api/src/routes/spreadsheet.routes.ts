import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { getIslandTime, MAX_IMPORT_BYTES } from '@kerasma/shared';
import { ImportReportSchema } from '@kerasma/shared/schemas';
import { Type } from 'typebox';
import { exportRestaurants, importRestaurants } from '../services/spreadsheet/spreadsheet.service';
import { SPREADSHEET_FORMATS, type SpreadsheetFormat } from '../services/spreadsheet/writeSpreadsheet';
import { BinarySchema, readUploadedFile } from './request';

const CONTENT_TYPES: Record<SpreadsheetFormat, string> = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv; charset=utf-8',
};

export const spreadsheetRoutes: FastifyPluginAsyncTypebox = async app => {
  app.post(
    '/editor/restaurants/import',
    {
      schema: {
        summary: 'Import an .xlsx or UTF-8 CSV file, sent as the multipart field `file`',
        consumes: ['multipart/form-data'],
        // A misspelt `dryRun` must not store the file.
        querystring: Type.Object(
          { dryRun: Type.Boolean({ default: false }) },
          { additionalProperties: false },
        ),
        response: { 200: ImportReportSchema },
      },
    },
    async request =>
      importRestaurants(app.pool, await readUploadedFile(request, MAX_IMPORT_BYTES), request.query),
  );

  app.get(
    '/editor/restaurants/export',
    {
      schema: {
        summary: 'Export every restaurant as a spreadsheet',
        produces: Object.values(CONTENT_TYPES),
        querystring: Type.Object({ format: Type.Enum(SPREADSHEET_FORMATS, { default: 'xlsx' }) }),
        response: { 200: BinarySchema },
      },
    },
    async (request, reply) => {
      const { format } = request.query;
      const file = await exportRestaurants(app.pool, format);
      const fileName = `kerasma-restaurants-${getIslandTime(app.getNow()).date}.${format}`;

      reply.type(CONTENT_TYPES[format]).headers({
        'content-disposition': `attachment; filename="${fileName}"`,
        'cache-control': 'no-store',
      });
      return file;
    },
  );
};
