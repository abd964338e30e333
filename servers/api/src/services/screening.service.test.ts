import { describe, expect, it } from 'vitest';
import { screenText } from './screening.service';

describe('screenText', () => {
  it.each([
    'Book at https://tables.example/crete',
    'See www.tables.pizza for deals',
    'Cheaper at BestTables.COM!',
    'Go to taverna.gr instead',
    'Join t.me/deals',
    'Write to deals@example.org',
    'Visit ｅｘａｍｐｌｅ．ｃｏｍ',
  ])('finds the link in "%s"', text => {
    expect(screenText(text)).toBe('link');
  });

  it.each([
    'Fucking awful service',
    'The food was sh1t',
    'The waiter is an asshole',
    'The owner is a dickhead',
    'Ο σερβιτόρος είναι μαλάκας',
    'ΜΑΛΑΚΕΣ ΟΛΟΙ',
    'Σκατά φαγητό',
    'Άντε γαμήσου',
    'Einai malakas o typos',
  ])('finds the obscenity in "%s"', text => {
    expect(screenText(text)).toBe('obscenity');
  });

  it.each([
    'Lovely view.Best fish in town.It was great.so we came back',
    'Great food.Wine/raki on the house',
    'We paid 12.50 for 0.5 l, i.e. very little',
    'Cock in wine, cockles, cumin, shiitake, shitake, sea bass and an assortment of titbits',
    'Prickly pear, rapeseed oil, grapes and pissaladière, with scattered herbs',
    'A Negroni and a Sex on the Beach in Analipsi, near Assites and Kakopetros',
    'Spaghetti puttanesca, fakes, kokoretsi and gamopilafo',
    'A cold Assyrtiko, assez bon avec du fromage râpé',
    'Das Steak war dick und saftig',
    'Fisken var slut, men till slut fick vi lamm',
    'Le plat est arrivé en retard',
    'Μαλακά καλαμαράκια, φρέσκα μαλάκια και γαμοπίλαφο',
    'ΠΟΛΥ ΜΑΛΑΚΑ ΠΑΪΔΑΚΙΑ',
    'Πήγαμε για γαμήλιο τραπέζι και φάγαμε μακαρονάδα πουτανέσκα',
  ])('passes "%s"', text => {
    expect(screenText(text)).toBeUndefined();
  });
});
