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

const pizzaBox = [
  shape('M7 3h18l1 14H6z', ink.card),
  shadow('M7 3h18l1 14H6z'),
  shape('M12 6.5q4-2 8 0L16 14z', ink.red),
  shape('M6 17h20l4 8H2z', ink.card),
  box([2, 25, 28, 3.5], ink.copper, 0.6),
].join('');

const packetBox = (fill: string): Picture =>
  draw(
    shape('M7 5l3-2.5h15V27l-3 3H7z', fill),
    shadow('M22 5l3-2.5V27l-3 3zM7 5l3-2.5h15L22 5z'),
    line('M10.5 10h8', ink.white, 2.4),
    dot([14.5, 19, 4.5, 2.3], ink.card),
    shape('M9 19h11q0 6-5.5 6T9 19z', ink.white)
  );

const bag = (fill: string): string =>
  shape(
    'M7 3h4q0 8 5 8t5-8h4q-1 9 2 24 0 2.5-3 2.5H8Q5 29.5 5 27 8 12 7 3z',
    fill
  );

const roll = (fill: string): Picture =>
  draw(
    tilt(
      -20,
      shape(
        'M4 14h22v12l-3-1.5-3 1.5-3-1.5-3 1.5-3-1.5L8 26l-4-1.5z',
        fill,
        0.7
      ),
      box([2, 8, 26, 8], fill, 2),
      dot([27, 12, 2.4, 4], ink.white),
      dot([27, 12, 1.2, 2.2], ink.brown),
      shine('M5 10.5h17')
    )
  );

export const ODDMENTS: Record<string, Picture> = {
  pizza_box: draw(pizzaBox),
  greasy_pizza_box: draw(
    pizzaBox,
    dot([13, 21, 5, 2.2], ink.brown),
    dot([22, 22, 2.6, 1.4], ink.orange),
    dot([20, 18.8, 1.6, 0.8], ink.brown)
  ),
  cereal_box: packetBox(ink.yellow),
  food_box: packetBox(ink.blue),
  shoe_box: draw(
    box([4, 13, 24, 13], ink.card, 1),
    shadow('M4 13h24v3H4z'),
    box([2.5, 8.5, 27, 5.5], ink.orange, 1),
    shape('M10 18h3l2 2 7 1.5v2H10z', ink.white)
  ),
  corrugated_card: draw(
    shape('M9 6h21l-7 15H2z', ink.card),
    box([2, 21, 21, 5], ink.brown),
    shape('M23 21l7-15v5l-7 15z', ink.copper),
    line('M3 25l2.4-3 2.4 3 2.4-3 2.4 3 2.4-3 2.4 3 2.4-3 2.4 3', ink.card)
  ),
  toilet_roll_tube: draw(
    tilt(
      25,
      dot([16, 26, 6, 2.5], ink.card),
      box([10, 6, 12, 20], ink.card),
      dot([16, 6, 6, 2.5], ink.card),
      dot([16, 6, 5, 1.8], ink.brown),
      line('M10.4 13q5 5 11.2 4M10.4 21q5 5 11.2 4', ink.copper, 0.6)
    )
  ),
  egg_box: draw(
    shape('M5 7h22l2 9H3z', ink.card),
    box([2, 15.5, 28, 2.5], ink.copper, 1),
    shape('M3 18h26l-2 7h-4.5l-2-4.5-2 4.5h-5l-2-4.5-2 4.5H5z', ink.card),
    box([10, 8.5, 12, 6], ink.green, 1),
    dot([16, 11.5, 1.7, 2.2], ink.white)
  ),
  paper_bag: draw(
    line('M12 11V7q0-4 4-4t4 4v4', ink.copper, 1.5),
    shape('M7 10h18l1.5 20h-21z', ink.card),
    shadow('M22 10h3l1.5 20H21l2-4z')
  ),
  magazine: draw(
    tilt(
      -8,
      box([7, 3, 19, 26], ink.white, 1),
      box([6, 3, 18.5, 26], ink.pink, 1),
      line('M9.5 7.5h11.5', ink.red, 3),
      dot([18, 17, 3.3], ink.paper),
      shape('M12 29q0-8 6-8t6 8z', ink.purple),
      line('M8.5 14h3M8.5 17h3.5M8.5 20h2', ink.white)
    )
  ),
  shredded_paper: draw(
    line(
      'M6 5q3 6 0 11t1 12M11 3q-2 7 1 12t-1 13M16 5q3 6 0 12t1 12M21 3q-2 8 1 13t-1 11M26 5q2 6-1 11t2 12',
      ink.paper,
      2.2
    )
  ),
  window_envelope: draw(
    box([2, 8, 28, 17], ink.paper, 1.5),
    box([5, 15.5, 13, 6], ink.water, 1),
    line('M7 17.5h8M7 19.5h5', ink.blue, 0.7),
    box([23.5, 10, 4.5, 5], ink.red)
  ),
  baking_paper: roll(ink.card),
  foil: roll(ink.steel),
  plastic_film: roll(ink.water),
  gift_wrap: draw(
    roll(ink.purple).body,
    line(
      'M8 17h.1M14 14h.1M21 12h.1M12 22h.1M19 19h.1M25 18h.1',
      ink.yellow,
      1.8
    )
  ),
  tissue: draw(
    shape('M6 11l6-5 5 3 6-3 4 8-3 5 2 6-9 2-7-1-5-6 3-4z', ink.white),
    line('M12 6l2 9-6 1M14 15l7 2 2-11M21 17l-4 10', ink.steel, 0.8)
  ),
  plastic_bag: draw(
    bag(ink.white),
    line('M11 20q5 5 10 0', ink.red, 1.6),
    shadow('M7 14l2 12-3 1z')
  ),
  bubble_wrap: draw(
    box([4, 4, 24, 24], ink.water, 2),
    ...[9, 16, 23].flatMap((x) =>
      [9, 16, 23].map((y) => dot([x, y, 2.5], ink.white))
    )
  ),
  rubbish_bag: draw(
    shape(
      'M11 3l5 1.5L21 3l-3 6q10 6 10 15 0 6-12 6T4 24q0-9 10-15z',
      ink.grey
    ),
    box([13, 7.5, 6, 2], ink.yellow, 1),
    shine('M12 14q-4 4-4 10')
  ),
  pill_blister: draw(
    tilt(
      15,
      box([8, 3, 16, 26], ink.steel, 2),
      ...[12.5, 19.5].flatMap((x) =>
        [8.5, 16, 23.5].map((y) => dot([x, y, 2.4], ink.grey))
      )
    )
  ),
  coffee_capsule: draw(
    shape('M8 22l2.5-11q1-4 5.5-4t5.5 4L24 22z', ink.purple),
    box([4.5, 21.5, 23, 2.6], ink.steel, 1.3),
    shine('M12.5 12l-1.5 7')
  ),
  tea_bag: draw(
    line('M14 10q0-8 6-7t6 9', ink.white, 0.8),
    box([23, 12, 6, 6], ink.red, 1),
    shape('M10 9h8l4 5v15H6V14z', ink.paper),
    box([8, 20, 12, 7], ink.brown, 1.5)
  ),
  coffee_grounds: draw(
    shape('M3 10h26l-9 18h-8z', ink.paper),
    dot([16, 10, 13, 4], ink.white),
    shape('M6 11q10-11 20 0-10 4-20 0z', ink.brown),
    line('M12 9h.1M16 7.5h.1M20 10h.1M15 11h.1', ink.card)
  ),
  eggshell: draw(
    tilt(-20, shape('M2 13l3 3 2.5-4 3 4 2-3 2.5 2q1 9-6.5 9T2 13z', ink.card)),
    tilt(
      20,
      shape('M17 15l2.5-2 2 3 3-4 2.5 4 3-3q1 11-6.5 11T17 15z', ink.paper)
    )
  ),
  apple_core: draw(
    line('M16 8q0-3 2-5', ink.brown, 1.5),
    shape('M8 11h16q-5 3-5 7t5 7H8q5-3 5-7t-5-7z', ink.paper),
    shape(
      'M7 12q1-7 9-4.5Q24 5 25 12q-9-2-18 0zM7 24q9 2 18 0-1 7-9 5-8 2-9-5z',
      ink.red
    ),
    dot([15, 17, 0.7, 1.3], ink.brown),
    dot([17, 19, 0.7, 1.3], ink.brown)
  ),
  nappy: draw(
    shape('M3 8h26v8q-2 11-13 11T3 16z', ink.white),
    box([3, 7, 26, 3.5], ink.water, 1),
    line('M3.5 16q7 1 7.5 9.5M28.5 16q-7 1-7.5 9.5', ink.water, 1.4),
    box([4, 11.5, 6, 2.6], ink.yellow, 1.2),
    box([22, 11.5, 6, 2.6], ink.yellow, 1.2)
  ),
  wet_wipe: draw(
    box([3, 14, 26, 12], ink.water, 4),
    box([9, 13, 14, 4], ink.blue, 2),
    shape('M12 15l-2-9 6 2 6-4-2 11z', ink.white)
  ),
  face_mask: draw(
    line('M8 12q-7-2-6 4t6 4M24 12q7-2 6 4t-6 4', ink.white),
    shape('M7 11q9-4 18 0v10q-9 6-18 0z', ink.water),
    shine('M10 14h12M10 17h12M11 20h10')
  ),
  mug: draw(
    line('M22 12q7-1 6.5 5T22 22', ink.orange, 2.6),
    shape('M5 7h18v17q0 4-4 4H9q-4 0-4-4z', ink.orange),
    dot([14, 7, 9, 2.3], ink.paper),
    line('M15 10l-2 4 3 3-2 4', ink.brown, 0.8)
  ),
  drinking_glass: draw(
    shape('M8 5h16l-2 24H10z', ink.water, 0.75),
    dot([16, 5, 8, 1.8], ink.white),
    shape('M9.7 25.5h12.6L22 29H10z', ink.white, 0.7),
    shine('M11.3 9l1 13')
  ),
};
