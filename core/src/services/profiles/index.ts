export { addBusiness, listOtherBusinesses, switchBusiness, type Business } from './businesses';
export {
  getLetterhead,
  loadLetterhead,
  LOGO_MAX_SIDE_PIXELS,
  readLogoUri,
  saveLetterhead,
  type Letterhead,
  type LetterheadInput,
} from './letterhead';
