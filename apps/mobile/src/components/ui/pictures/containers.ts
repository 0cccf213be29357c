import {
  box,
  dot,
  draw,
  ink,
  line,
  type Picture,
  shadow,
  shape,
  shine,
  tilt,
} from './strokes';

const drinkCan = (fill: string, stripe: string): Picture =>
  draw(
    shape('M11 3h10l2 3.5v20L21 29.5H11l-2-3v-20z', ink.steel),
    box([9, 6.5, 14, 20], fill),
    shape('M9 20q4-8 8-5t6-4v4q-2 7-6.5 4T9 23z', stripe),
    box([10.4, 2.4, 11.2, 1.4], ink.grey, 0.7),
    box([14.5, 1.2, 4, 1.3], ink.steel, 0.6),
    shine('M11.3 8.5v6')
  );

const tin = (label: string, height: number): Picture => {
  const top = 17 - height / 2;
  return draw(
    dot([16, top + height, 10, 3], ink.grey),
    box([6, top, 20, height], ink.steel),
    shape(`M6 ${top + 2}q10 5 20 0v${height - 3}q-10 5-20 0z`, label),
    dot([16, top, 10, 3], ink.steel),
    dot([16, top, 8, 2], ink.grey),
    dot([16, 19.6, 4, height / 5], ink.paper)
  );
};

const aerosol = (fill: string): string =>
  [
    shape('M10 10q0-4.5 5.5-4.5T21 10z', ink.steel),
    box([14, 2.5, 3, 3.4], ink.white, 0.6),
    box([10, 10, 11, 20], fill, 1),
    box([9.6, 28.6, 11.8, 1.7], ink.steel, 0.8),
    shine('M12 12.5v13'),
  ].join('');

const pot = (fill: string, lid: string, half: number): Picture =>
  draw(
    shape(
      `M${16 - half} 11h${half * 2}l-2.2 15q-.3 1.5-2 1.5H${20.2 - half}q-1.7 0-2-1.5z`,
      ink.white
    ),
    shape(`M${16.6 - half} 15h${half * 2 - 1.2}l-1.2 8H${17.8 - half}z`, fill),
    box([14.5 - half, 8.5, half * 2 + 3, 3], lid, 1.2),
    dot([16, 19, 2.4], ink.white)
  );

const cup = (fill: string, sleeve: string): Picture =>
  draw(
    shape('M8.5 8h15l-2.3 22H10.8z', fill),
    shape('M9 14h14l-1 9.5H10z', sleeve),
    box([7, 5.5, 18, 3], ink.steel, 1),
    box([9.5, 3, 13, 3], ink.white, 1)
  );

const tray = (fill: string, inside: string): string =>
  shape('M3 14h26l-3 9.5q-.5 1.5-2 1.5H8q-1.5 0-2-1.5z', fill) +
  shadow('M3 14h26l-1.2 4H4.2z') +
  box([1.5, 9, 29, 7], fill, 3.5) +
  box([4, 10.5, 24, 4], inside, 2);

const carton = (fill: string): Picture =>
  draw(
    shape('M9 11l3-6h10l3 6v19H9z', ink.white),
    box([12, 2.5, 10, 2.8], fill),
    shape('M9 16h11v14H9z', fill),
    shadow('M20 11l2-6 3 6v19h-5z'),
    shape(
      'M14.5 18.5q3.3 4.5 2.3 6.5a2.5 2.5 0 0 1-4.6 0q-1-2 2.3-6.5z',
      ink.white
    ),
    dot([15.5, 8.3, 1.7, 1.3], fill)
  );

const packet = (fill: string): Picture =>
  draw(
    shape('M6 3h20q-2 4-.5 13-1.5 9 .5 13H6q2-4 .5-13Q8 7 6 3z', fill),
    shape('M6 3h20l-.8 2.2H6.8zM6 29h20l-.8-2.2H6.8z', ink.steel),
    tilt(
      -25,
      dot([15, 18, 5.5, 3.6], ink.yellow),
      dot([18, 20.5, 4.5, 2.8], ink.card)
    ),
    line('M11.5 9.5h9', ink.white, 2.2)
  );

const tube = (fill: string): Picture =>
  draw(
    tilt(
      40,
      shape('M10.5 1.5h11L19.5 24l-2 2h-3l-2-2z', ink.white),
      shape('M11.1 8h9.8l-1 11h-7.8z', fill),
      box([10.5, 1.5, 11, 2], ink.steel),
      box([13.4, 26, 5.2, 4.5], fill, 0.8),
      line('M16 10q-2 2 0 3.5t0 3.5', ink.white, 1.3)
    )
  );

export const CONTAINERS: Record<string, Picture> = {
  drink_can: drinkCan(ink.blue, ink.white),
  soda_can: drinkCan(ink.red, ink.white),
  beer_can: drinkCan(ink.green, ink.yellow),
  energy_drink_can: drinkCan(ink.purple, ink.lime),
  food_tin: tin(ink.green, 20),
  soup_tin: tin(ink.red, 20),
  tuna_tin: tin(ink.blue, 9),
  pet_food_tin: tin(ink.purple, 15),
  biscuit_tin: tin(ink.copper, 12),
  coffee_tin: tin(ink.brown, 20),
  paint: draw(
    tin(ink.white, 18).body,
    shape(
      'M6 8q10 6 20 0v4q-1 4-3 1v6q-1.5 2.5-3 0v-4q-3 3-5 0v2q-1.5 2-3 0v-3q-5 1-6-2z',
      ink.purple
    ),
    line('M6 13q10 17 20 0', ink.grey)
  ),
  empty_aerosol: draw(aerosol(ink.water), dot([16, 19, 2.6], ink.white)),
  deodorant_can: draw(aerosol(ink.lilac), dot([16, 19, 2.6], ink.white)),
  full_aerosol: draw(
    aerosol(ink.red),
    shape('M16.5 15q5 6 1.5 9h-3.5q-2-3 1-5.5z', ink.yellow),
    line('M20 3l7-1.5M20 4.5h9M20.5 6l6.5 2', ink.pink)
  ),
  gas_canister: draw(
    box([14, 4, 4, 5], ink.steel),
    box([11.5, 2.5, 9, 2.2], ink.red, 1),
    shape('M6 16q0-8 10-8t10 8v11H6z', ink.blue),
    box([5.4, 26.5, 21.2, 2.4], ink.steel, 1.2),
    shape('M16 13q7 7 2.5 11h-5q-3-4 1-7l.8 2z', ink.orange),
    shine('M8.5 22v-6q0-3 3-4.5')
  ),
  yoghurt_pot: pot(ink.pink, ink.steel, 8),
  margarine_tub: pot(ink.yellow, ink.yellow, 12.5),
  ice_cream_tub: pot(ink.water, ink.pink, 12),
  paper_cup: cup(ink.paper, ink.brown),
  foam_cup: cup(ink.white, ink.white),
  plastic_cup: cup(ink.water, ink.water),
  compostable_plastic: draw(
    cup(ink.mint, ink.green).body,
    shape('M13 22q-1-6 6-6 0 6-6 6z', ink.white)
  ),
  foam_tray: draw(tray(ink.white, ink.steel)),
  black_tray: draw(tray(ink.dark, ink.black), shine('M5 9.7h22')),
  foil_tray: draw(
    tray(ink.steel, ink.grey),
    shine('M8 18l.7 5M12 18l.4 5M16 18v5M20 18l-.4 5M24 18l-.7 5')
  ),
  takeaway_tub: draw(tray(ink.water, ink.white)),
  fruit_punnet: draw(
    tray(ink.water, ink.blue),
    shine('M10 18l.5 4M16 18v4M22 18l-.5 4')
  ),
  oven_dish: draw(
    tray(ink.mint, ink.water),
    line('M11 6q-1.5-1.5 0-3M16 6q-1.5-1.5 0-3M21 6q-1.5-1.5 0-3', ink.white)
  ),
  drink_carton: carton(ink.green),
  milk_carton: carton(ink.blue),
  juice_carton: carton(ink.orange),
  crisp_packet: packet(ink.red),
  food_pouch: packet(ink.purple),
  toothpaste_tube: tube(ink.blue),
  cosmetic_tube: tube(ink.pink),
};
