import {
  bolt,
  box,
  dot,
  draw,
  ink,
  line,
  type Picture,
  shape,
  shine,
  tilt,
} from './strokes';

const cell = (fill: string, width: number): Picture =>
  draw(
    tilt(
      30,
      box([14, 2, 4, 3], ink.steel, 0.8),
      box([16 - width / 2, 4, width, 25], fill, 1.6),
      box([16 - width / 2, 4, width, 7], ink.copper, 1.6),
      line('M14.3 7.5h3.4M16 5.8v3.4', ink.white),
      bolt(ink.white)
    )
  );

const pack = (fill: string): Picture =>
  draw(
    box([8, 3, 16, 26], fill, 3),
    bolt(ink.yellow),
    box([11, 5.5, 4, 1.8], ink.shade, 0.5),
    box([17, 5.5, 4, 1.8], ink.shade, 0.5),
    line('M13 26h.1M16 26h.1M19 26h.1', ink.lime, 1.6)
  );

const bulbBase =
  box([12, 21, 8, 6], ink.steel, 1) +
  box([14, 27, 4, 2.5], ink.grey, 1) +
  line('M12.5 23h7M12.5 25h7', ink.grey, 0.7);

export const DEVICES: Record<string, Picture> = {
  battery: cell(ink.green, 11),
  aa_battery: cell(ink.blue, 9),
  aaa_battery: cell(ink.red, 7),
  d_battery: cell(ink.purple, 14),
  rechargeable_battery: cell(ink.green, 9),
  nine_volt_battery: draw(
    box([10.5, 3, 4, 3], ink.steel, 0.6),
    box([17, 3, 5, 3], ink.steel, 0.6),
    box([8, 5.5, 16, 24], ink.blue, 2),
    box([8, 5.5, 16, 5.5], ink.copper, 2),
    bolt(ink.white)
  ),
  button_cell: draw(
    dot([16, 18.5, 12, 9], ink.grey),
    dot([16, 15.5, 12, 9], ink.steel),
    line('M12 15.5h8M16 12v7', ink.grey, 1.6)
  ),
  power_bank: pack(ink.blue),
  phone_battery: pack(ink.grey),
  car_battery: draw(
    box([6, 6, 4, 4], ink.red),
    box([22, 6, 4, 4], ink.blue),
    box([3, 9, 26, 18], ink.grey, 2),
    bolt(ink.yellow),
    line('M6 14h4M8 12v4M22 14h4', ink.white)
  ),
  vape: draw(
    tilt(
      25,
      shape('M14.5 6h3l2 5h-7z', ink.grey),
      box([12, 10.5, 8, 20], ink.pink, 2),
      box([12, 21, 8, 9.5], ink.purple, 2),
      dot([16, 27, 1], ink.water)
    ),
    line('M14 5q-3-3-5 0T4 6', ink.white, 1.6)
  ),
  electric_toothbrush: draw(
    tilt(
      30,
      box([15, 2, 2.2, 12], ink.white, 1),
      box([11.5, 2, 4, 4], ink.water, 1),
      box([13, 12, 6, 19], ink.white, 2.6),
      box([14.3, 15, 3.4, 9], ink.blue, 1.7),
      dot([16, 17.3, 1], ink.lime)
    ),
    line('M25 2q3 1 3.5 4M14 4q-1 2 0 4', ink.yellow)
  ),
  remote_control: draw(
    tilt(
      20,
      box([10.5, 2, 11, 28], ink.grey, 3),
      dot([18.5, 5.5, 1.2], ink.red),
      dot([16, 11.5, 3.2], ink.steel),
      line(
        'M13.5 18h.1M16 18h.1M18.5 18h.1M13.5 21.5h.1M16 21.5h.1M18.5 21.5h.1M13.5 25h.1M16 25h.1M18.5 25h.1',
        ink.white,
        1.7
      )
    )
  ),
  cable: draw(
    line('M8 9v10q0 8 5 8t4-11 4-11q4 0 3.5 17', ink.white, 1.6),
    box([5.3, 5, 5.4, 6], ink.white, 1),
    box([6.3, 1.8, 3.4, 3.4], ink.steel),
    box([22.5, 21, 4, 6], ink.white, 1),
    box([23.4, 27, 2.2, 2.6], ink.steel)
  ),
  kettle: draw(
    line('M22 9q7 0 6.5 7T24 23', ink.grey, 2.4),
    shape('M3 7h19l3 19H6l2-14z', ink.steel),
    box([11, 4.5, 8, 3], ink.grey, 1.2),
    box([5, 26, 21, 3], ink.grey, 1.2),
    box([17, 12, 2.5, 10], ink.blue, 1.2)
  ),
  toaster: draw(
    box([8, 4, 15, 9], ink.card, 3),
    box([3, 10, 24, 16], ink.red, 4),
    box([4, 25, 22, 2.5], ink.grey, 1),
    box([27, 14, 3, 2], ink.steel, 1),
    dot([21, 20, 2], ink.steel),
    shine('M6.5 15v6')
  ),
  led_bulb: draw(
    bulbBase,
    shape('M7.5 12h17L20 22h-8z', ink.white),
    shape('M7.3 13a8.8 9.5 0 1 1 17.4 0z', ink.water),
    shine('M11 9q1-3 4-3.5')
  ),
  fluorescent_bulb: draw(
    bulbBase,
    line('M11 6l10-2.5M10 10.5l12-3M10 15l12-3', ink.white, 3.2),
    box([10, 16, 12, 6], ink.paper, 1.5)
  ),
  fluorescent_tube: draw(
    tilt(
      45,
      line('M15 -2v36M17 -2v36', ink.steel, 0.6),
      box([13.5, -0.5, 5, 33], ink.steel, 0.8),
      box([13.5, 2, 5, 28], ink.white)
    )
  ),
};
