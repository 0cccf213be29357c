// Fluent Emoji, © Microsoft Corporation, MIT licence. One import each, so that only these are bundled.
import adhesiveBandage from '@iconify-icons/fluent-emoji-flat/adhesive-bandage';
import alarmClock from '@iconify-icons/fluent-emoji-flat/alarm-clock';
import amphora from '@iconify-icons/fluent-emoji-flat/amphora';
import avocado from '@iconify-icons/fluent-emoji-flat/avocado';
import backpack from '@iconify-icons/fluent-emoji-flat/backpack';
import balloon from '@iconify-icons/fluent-emoji-flat/balloon';
import banana from '@iconify-icons/fluent-emoji-flat/banana';
import bed from '@iconify-icons/fluent-emoji-flat/bed';
import bentoBox from '@iconify-icons/fluent-emoji-flat/bento-box';
import billedCap from '@iconify-icons/fluent-emoji-flat/billed-cap';
import bone from '@iconify-icons/fluent-emoji-flat/bone';
import bookmarkTabs from '@iconify-icons/fluent-emoji-flat/bookmark-tabs';
import books from '@iconify-icons/fluent-emoji-flat/books';
import bottleWithPoppingCork from '@iconify-icons/fluent-emoji-flat/bottle-with-popping-cork';
import bread from '@iconify-icons/fluent-emoji-flat/bread';
import brick from '@iconify-icons/fluent-emoji-flat/brick';
import briefs from '@iconify-icons/fluent-emoji-flat/briefs';
import broccoli from '@iconify-icons/fluent-emoji-flat/broccoli';
import broom from '@iconify-icons/fluent-emoji-flat/broom';
import bucket from '@iconify-icons/fluent-emoji-flat/bucket';
import camera from '@iconify-icons/fluent-emoji-flat/camera';
import candle from '@iconify-icons/fluent-emoji-flat/candle';
import candy from '@iconify-icons/fluent-emoji-flat/candy';
import carrot from '@iconify-icons/fluent-emoji-flat/carrot';
import chair from '@iconify-icons/fluent-emoji-flat/chair';
import cheeseWedge from '@iconify-icons/fluent-emoji-flat/cheese-wedge';
import chopsticks from '@iconify-icons/fluent-emoji-flat/chopsticks';
import cigarette from '@iconify-icons/fluent-emoji-flat/cigarette';
import closedBook from '@iconify-icons/fluent-emoji-flat/closed-book';
import coat from '@iconify-icons/fluent-emoji-flat/coat';
import computerMouse from '@iconify-icons/fluent-emoji-flat/computer-mouse';
import cookedRice from '@iconify-icons/fluent-emoji-flat/cooked-rice';
import cooking from '@iconify-icons/fluent-emoji-flat/cooking';
import cupWithStraw from '@iconify-icons/fluent-emoji-flat/cup-with-straw';
import cutOfMeat from '@iconify-icons/fluent-emoji-flat/cut-of-meat';
import desktopComputer from '@iconify-icons/fluent-emoji-flat/desktop-computer';
import dress from '@iconify-icons/fluent-emoji-flat/dress';
import earOfCorn from '@iconify-icons/fluent-emoji-flat/ear-of-corn';
import electricPlug from '@iconify-icons/fluent-emoji-flat/electric-plug';
import envelope from '@iconify-icons/fluent-emoji-flat/envelope';
import fallenLeaf from '@iconify-icons/fluent-emoji-flat/fallen-leaf';
import fireExtinguisher from '@iconify-icons/fluent-emoji-flat/fire-extinguisher';
import fish from '@iconify-icons/fluent-emoji-flat/fish';
import flashlight from '@iconify-icons/fluent-emoji-flat/flashlight';
import forkAndKnife from '@iconify-icons/fluent-emoji-flat/fork-and-knife';
import forkAndKnifeWithPlate from '@iconify-icons/fluent-emoji-flat/fork-and-knife-with-plate';
import framedPicture from '@iconify-icons/fluent-emoji-flat/framed-picture';
import gloves from '@iconify-icons/fluent-emoji-flat/gloves';
import hammerAndWrench from '@iconify-icons/fluent-emoji-flat/hammer-and-wrench';
import handbag from '@iconify-icons/fluent-emoji-flat/handbag';
import headphone from '@iconify-icons/fluent-emoji-flat/headphone';
import herb from '@iconify-icons/fluent-emoji-flat/herb';
import hikingBoot from '@iconify-icons/fluent-emoji-flat/hiking-boot';
import jeans from '@iconify-icons/fluent-emoji-flat/jeans';
import joystick from '@iconify-icons/fluent-emoji-flat/joystick';
import keyboard from '@iconify-icons/fluent-emoji-flat/keyboard';
import laptop from '@iconify-icons/fluent-emoji-flat/laptop';
import leafyGreen from '@iconify-icons/fluent-emoji-flat/leafy-green';
import lemon from '@iconify-icons/fluent-emoji-flat/lemon';
import lightBulb from '@iconify-icons/fluent-emoji-flat/light-bulb';
import lotionBottle from '@iconify-icons/fluent-emoji-flat/lotion-bottle';
import memo from '@iconify-icons/fluent-emoji-flat/memo';
import mirror from '@iconify-icons/fluent-emoji-flat/mirror';
import mobilePhone from '@iconify-icons/fluent-emoji-flat/mobile-phone';
import mushroom from '@iconify-icons/fluent-emoji-flat/mushroom';
import nailPolish from '@iconify-icons/fluent-emoji-flat/nail-polish';
import newspaper from '@iconify-icons/fluent-emoji-flat/newspaper';
import notebook from '@iconify-icons/fluent-emoji-flat/notebook';
import nutAndBolt from '@iconify-icons/fluent-emoji-flat/nut-and-bolt';
import onion from '@iconify-icons/fluent-emoji-flat/onion';
import opticalDisk from '@iconify-icons/fluent-emoji-flat/optical-disk';
import packagePicture from '@iconify-icons/fluent-emoji-flat/package';
import pageFacingUp from '@iconify-icons/fluent-emoji-flat/page-facing-up';
import pageWithCurl from '@iconify-icons/fluent-emoji-flat/page-with-curl';
import peanuts from '@iconify-icons/fluent-emoji-flat/peanuts';
import pear from '@iconify-icons/fluent-emoji-flat/pear';
import pen from '@iconify-icons/fluent-emoji-flat/pen';
import pencil from '@iconify-icons/fluent-emoji-flat/pencil';
import pill from '@iconify-icons/fluent-emoji-flat/pill';
import potato from '@iconify-icons/fluent-emoji-flat/potato';
import pottedPlant from '@iconify-icons/fluent-emoji-flat/potted-plant';
import printer from '@iconify-icons/fluent-emoji-flat/printer';
import radio from '@iconify-icons/fluent-emoji-flat/radio';
import razor from '@iconify-icons/fluent-emoji-flat/razor';
import receipt from '@iconify-icons/fluent-emoji-flat/receipt';
import robot from '@iconify-icons/fluent-emoji-flat/robot';
import rollOfPaper from '@iconify-icons/fluent-emoji-flat/roll-of-paper';
import runningShirt from '@iconify-icons/fluent-emoji-flat/running-shirt';
import runningShoe from '@iconify-icons/fluent-emoji-flat/running-shoe';
import scarf from '@iconify-icons/fluent-emoji-flat/scarf';
import shortcake from '@iconify-icons/fluent-emoji-flat/shortcake';
import shorts from '@iconify-icons/fluent-emoji-flat/shorts';
import socks from '@iconify-icons/fluent-emoji-flat/socks';
import spaghetti from '@iconify-icons/fluent-emoji-flat/spaghetti';
import speakerHighVolume from '@iconify-icons/fluent-emoji-flat/speaker-high-volume';
import spiralCalendar from '@iconify-icons/fluent-emoji-flat/spiral-calendar';
import sponge from '@iconify-icons/fluent-emoji-flat/sponge';
import strawberry from '@iconify-icons/fluent-emoji-flat/strawberry';
import sunglasses from '@iconify-icons/fluent-emoji-flat/sunglasses';
import syringe from '@iconify-icons/fluent-emoji-flat/syringe';
import tShirt from '@iconify-icons/fluent-emoji-flat/t-shirt';
import tangerine from '@iconify-icons/fluent-emoji-flat/tangerine';
import teapot from '@iconify-icons/fluent-emoji-flat/teapot';
import teddyBear from '@iconify-icons/fluent-emoji-flat/teddy-bear';
import television from '@iconify-icons/fluent-emoji-flat/television';
import thermometer from '@iconify-icons/fluent-emoji-flat/thermometer';
import thongSandal from '@iconify-icons/fluent-emoji-flat/thong-sandal';
import tomato from '@iconify-icons/fluent-emoji-flat/tomato';
import toothbrush from '@iconify-icons/fluent-emoji-flat/toothbrush';
import umbrella from '@iconify-icons/fluent-emoji-flat/umbrella';
import wastebasket from '@iconify-icons/fluent-emoji-flat/wastebasket';
import watch from '@iconify-icons/fluent-emoji-flat/watch';
import watermelon from '@iconify-icons/fluent-emoji-flat/watermelon';
import wheel from '@iconify-icons/fluent-emoji-flat/wheel';
import wiltedFlower from '@iconify-icons/fluent-emoji-flat/wilted-flower';
import windowPicture from '@iconify-icons/fluent-emoji-flat/window';
import wineGlass from '@iconify-icons/fluent-emoji-flat/wine-glass';
import womansClothes from '@iconify-icons/fluent-emoji-flat/womans-clothes';
import wood from '@iconify-icons/fluent-emoji-flat/wood';
import yarn from '@iconify-icons/fluent-emoji-flat/yarn';

import type { Picture } from './strokes';

export const EMOJI: Record<string, Picture> = {
  hand_soap_bottle: lotionBottle,
  lotion_bottle: lotionBottle,
  sweet_wrapper: candy,
  plastic_toy: teddyBear,
  bucket,
  plant_pot: pottedPlant,
  lunch_box: bentoBox,
  straw: cupWithStraw,
  disc: opticalDisk,
  office_paper: pageFacingUp,
  newspaper,
  leaflet: bookmarkTabs,
  catalogue: books,
  letter: pageWithCurl,
  notebook,
  calendar: spiralCalendar,
  paperback: closedBook,
  envelope,
  sticky_note: memo,
  cardboard_box: packagePicture,
  receipt,
  kitchen_roll: rollOfPaper,
  photograph: framedPicture,
  champagne_bottle: bottleWithPoppingCork,
  wine_glass: wineGlass,
  vase: amphora,
  plate: forkAndKnifeWithPlate,
  teapot,
  mirror,
  window_glass: windowPicture,
  filament_bulb: lightBulb,
  halogen_bulb: lightBulb,
  frying_pan: cooking,
  metal_cutlery: forkAndKnife,
  hardware: nutAndBolt,
  hand_tool: hammerAndWrench,
  electrical_item: electricPlug,
  phone: mobilePhone,
  laptop,
  computer: desktopComputer,
  keyboard,
  mouse: computerMouse,
  printer,
  camera,
  game_console: joystick,
  radio,
  television,
  electronic_toy: robot,
  headphones: headphone,
  speaker: speakerHighVolume,
  smartwatch: watch,
  torch: flashlight,
  alarm_clock: alarmClock,
  charger: electricPlug,
  food_waste: banana,
  banana_peel: banana,
  orange_peel: tangerine,
  lemon,
  melon_rind: watermelon,
  spoiled_fruit: pear,
  berries: strawberry,
  avocado,
  potato_peel: potato,
  vegetable_scraps: broccoli,
  carrot,
  onion_skin: onion,
  tomato,
  salad_leaves: leafyGreen,
  corn_cob: earOfCorn,
  mushroom,
  bread,
  cake: shortcake,
  rice: cookedRice,
  leftovers: spaghetti,
  tea_leaves: herb,
  nut_shells: peanuts,
  bones: bone,
  meat_scraps: cutOfMeat,
  fish_scraps: fish,
  cheese: cheeseWedge,
  leaves: fallenLeaf,
  grass: herb,
  flowers: wiltedFlower,
  twigs: wood,
  clothes: tShirt,
  t_shirt: tShirt,
  shirt: womansClothes,
  jeans,
  shorts,
  dress,
  coat,
  socks,
  underwear: briefs,
  scarf,
  gloves,
  hat: billedCap,
  bed_linen: bed,
  handbag,
  backpack,
  trainers: runningShoe,
  boots: hikingBoot,
  sandals: thongSandal,
  worn_clothes: runningShirt,
  fabric_scraps: yarn,
  general_waste: wastebasket,
  toothbrush,
  razor,
  sponge,
  plaster: adhesiveBandage,
  cigarette_butt: cigarette,
  pen,
  pencil,
  balloon,
  candle,
  vacuum_bag: broom,
  sunglasses,
  umbrella,
  chopsticks,
  furniture: chair,
  mattress: bed,
  tyre: wheel,
  rubble: brick,
  fire_extinguisher: fireExtinguisher,
  solvent: nailPolish,
  mercury_thermometer: thermometer,
  medicines: pill,
  syringe,
};
