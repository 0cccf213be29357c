export type PackagingKind =
  | 'deposit_container'
  | 'milk_jug'
  | 'pet_tray'
  | 'bottle_cap'
  | 'plastic_film'
  | 'crisp_packet'
  | 'foam_packaging'
  | 'plastic_pot'
  | 'black_tray'
  | 'compostable_plastic'
  | 'squeezy_tube'
  | 'pill_blister'
  | 'coffee_capsule'
  | 'drink_carton'
  | 'paper_cup'
  | 'foil'
  | 'metal_lid'
  | 'empty_aerosol';

export type PaperKind =
  | 'clean_pizza_box'
  | 'greasy_card'
  | 'receipt'
  | 'tissue'
  | 'baking_paper'
  | 'shredded_paper'
  | 'window_envelope'
  | 'glitter_wrap'
  | 'coated_paper'
  | 'egg_box'
  | 'paper_packaging'
  | 'book';

export type GlassKind =
  | 'jar'
  | 'perfume_bottle'
  | 'broken_bottle'
  | 'drinking_glass'
  | 'ceramic'
  | 'heatproof_glass'
  | 'flat_glass'
  | 'filament_bulb';

export type HazardKind =
  | 'led_bulb'
  | 'fluorescent'
  | 'vape'
  | 'hidden_battery'
  | 'cable'
  | 'large_appliance'
  | 'ink_cartridge'
  | 'lithium'
  | 'button_cell'
  | 'alkaline'
  | 'car_battery'
  | 'pressurised'
  | 'chemical'
  | 'medicine'
  | 'sharps';

export type HouseholdKind =
  | 'hard_plastic'
  | 'sanitary'
  | 'scrap_metal'
  | 'bulky'
  | 'cooking_oil'
  | 'meat'
  | 'tea_bag'
  | 'garden_waste'
  | 'worn_textile'
  | 'shoes';

/** Items of one kind are sorted alike, and unlike the rest of their material. */
export type ItemKind =
  PackagingKind | PaperKind | GlassKind | HazardKind | HouseholdKind;
