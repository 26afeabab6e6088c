export {COVER_COLOURS, renderCoverSvg, type CoverName} from './renderCoverSvg';
