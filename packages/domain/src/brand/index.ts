export {DARK_COLOURS, LIGHT_COLOURS, type Colours} from './colours';
export {MARK_PATH} from './mark';
