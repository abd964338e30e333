import { renderPage } from '../renderPage';
import { PreviewPage } from './PreviewPage';
import './panel.css';

await renderPage(<PreviewPage />);
