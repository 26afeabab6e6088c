import DoorOpen from 'lucide-react-native/icons/door-open';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mic from 'lucide-react-native/icons/mic';
import Music from 'lucide-react-native/icons/music';

export const LANDMARK_ICONS = {
  stage: Mic,
  entrance: DoorOpen,
  danceFloor: Music,
  other: MapPin,
};
