export {compareNames} from './compareNames';
export {foldText} from './foldText';
export {buildSearchIndex, searchGuests} from './searchGuests';
export {filterGuests, type GuestFilters} from './filterGuests';
