import type { CatalogueItem } from '../catalogue/item';
import { itemById } from '../catalogue/items';
import { rightBinId } from './game-bins';

/** Items with a picture of their own, from the obvious to the commonly mis-sorted. */
const IDS_BY_LEVEL = [
  `water_bottle soda_bottle milk_jug newspaper office_paper magazine cardboard_box cereal_box wine_bottle beer_bottle
   jam_jar soda_can beer_can food_tin banana_peel apple_core orange_peel carrot t_shirt jeans aa_battery phone laptop
   sponge cigarette_butt plaster`,
  `juice_bottle ketchup_bottle dish_soap_bottle shampoo_bottle detergent_bottle shower_gel_bottle spray_cleaner_bottle
   softener_bottle leaflet letter calendar shoe_box toilet_roll_tube food_box pickle_jar honey_jar olive_oil_bottle
   champagne_bottle tuna_tin pet_food_tin energy_drink_can soup_tin bread eggshell coffee_grounds potato_peel
   vegetable_scraps melon_rind onion_skin socks coat dress trainers nine_volt_battery power_bank keyboard kettle
   toaster headphones camera game_console toothbrush pen balloon candle face_mask razor`,
  `pizza_box greasy_pizza_box receipt paper_cup milk_carton juice_carton tissue baking_paper shredded_paper
   window_envelope gift_wrap photograph egg_box drinking_glass wine_glass mug oven_dish mirror perfume_bottle
   broken_bottle filament_bulb led_bulb fluorescent_bulb vape electric_toothbrush electronic_toy remote_control cable
   charger button_cell plastic_bag crisp_packet foam_tray yoghurt_pot margarine_tub compostable_plastic toothpaste_tube
   pill_blister coffee_capsule plastic_toy foil_tray empty_aerosol full_aerosol gas_canister paint medicines syringe
   nappy wet_wipe bones tea_bag worn_clothes`,
];

export type PlayableItem = CatalogueItem & { level: number };
export type AskableItem = PlayableItem & { binId: string };

export const PLAYABLE_ITEMS: readonly PlayableItem[] = IDS_BY_LEVEL.flatMap(
  (ids, at) =>
    ids.split(/\s+/).map((id) => {
      const item = itemById(id);
      if (!item) throw new Error(`The catalogue has no item ${id}.`);
      return { ...item, level: at + 1 };
    })
);

/** The playable items that have one right bin throughout the country. */
export function askableItems(country: string | null): AskableItem[] {
  return PLAYABLE_ITEMS.flatMap((item) => {
    const binId = rightBinId(item, country);
    return binId === null ? [] : [{ ...item, binId }];
  });
}
