import {View} from 'react-native';
import {createThemedStyles} from '../theme';

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles(({colours}) => ({
  divider: {height: 1, backgroundColor: colours.border},
}));
