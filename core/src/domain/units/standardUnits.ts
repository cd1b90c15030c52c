import { normalizeSearchText } from '@retail/common/text';

export interface StandardUnit {
  /** From UN/ECE Recommendation 20. Package types of Recommendation 21 have the prefix X. */
  code: string;
  ar: string;
  en: string;
  /** Other spellings and codes, separated by commas. */
  synonyms: string;
}

const STANDARD_UNITS: readonly StandardUnit[] = [
  { code: 'H87', ar: 'قطعة', en: 'piece', synonyms: 'C62,EA,PCE,NAR,pc,pcs,pieces,each,unit,units,قطع,حبة,حبات,عدد' },
  { code: 'XCT', ar: 'كرتون', en: 'carton', synonyms: 'CT,ctn,cartons,كارتون,كرتونة,كارتونة,كراتين' },
  { code: 'XBX', ar: 'علبة', en: 'box', synonyms: 'BX,boxes,علب' },
  { code: 'XPK', ar: 'باكيت', en: 'pack', synonyms: 'PK,packs,packet,packets,pkt,باكت,بكيت' },
  { code: 'XCS', ar: 'صندوق', en: 'case', synonyms: 'CS,cases,صناديق' },
  { code: 'XBG', ar: 'كيس', en: 'bag', synonyms: 'BG,bags,أكياس' },
  { code: 'XBO', ar: 'قنينة', en: 'bottle', synonyms: 'BO,bottles,زجاجة,قارورة,بطل' },
  { code: 'SR', ar: 'شريط', en: 'strip', synonyms: 'strips,أشرطة' },
  { code: 'U2', ar: 'قرص', en: 'tablet', synonyms: 'tablets,tab,أقراص' },
  { code: 'DZN', ar: 'درزن', en: 'dozen', synonyms: 'dozens,dz,دزينة,دستة' },
  { code: 'SET', ar: 'طقم', en: 'set', synonyms: 'sets,سيت' },
  { code: 'KGM', ar: 'كغ', en: 'kg', synonyms: 'kgs,kilo,kilogram,كغم,كجم,كيلو,كيلوغرام,كيلوجرام' },
  { code: 'GRM', ar: 'غرام', en: 'g', synonyms: 'gram,grams,gm,غم,جرام,جم' },
  { code: 'TNE', ar: 'طن', en: 'tonne', synonyms: 'ton,tons,أطنان' },
  { code: 'LTR', ar: 'لتر', en: 'litre', synonyms: 'liter,litres,liters,l' },
  { code: 'MLT', ar: 'مل', en: 'ml', synonyms: 'millilitre,مليلتر' },
  { code: 'MTR', ar: 'متر', en: 'metre', synonyms: 'meter,metres,meters,أمتار' },
];

const UNIT_BY_NAME = new Map(
  STANDARD_UNITS.flatMap((unit) =>
    [unit.code, unit.ar, unit.en, ...unit.synonyms.split(',')].map(
      (name) => [normalizeSearchText(name), unit] as const,
    ),
  ),
);

export function findStandardUnit(nameOrCode: string): StandardUnit | undefined {
  return UNIT_BY_NAME.get(normalizeSearchText(nameOrCode));
}

/** The form in which unit names are compared, so that `pcs` equals `قطعة`. */
export function getUnitKey(name: string): string {
  return findStandardUnit(name)?.code ?? normalizeSearchText(name);
}
