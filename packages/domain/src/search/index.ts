export {compareNames} from './compareNames';
export {foldText} from './foldText';
export {buildSearchIndex, searchGuests, type SearchIndex} from './searchGuests';
export {filterGuests, type GuestFilters} from './filterGuests';
