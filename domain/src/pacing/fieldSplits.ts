export { SPLITS_CREDIT } from '../catalog/fieldSplits';
export { sumOf } from '../model/arithmetic';
