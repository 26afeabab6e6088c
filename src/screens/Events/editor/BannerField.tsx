import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import {useWatch} from 'react-hook-form';
import {
  Button,
  createThemedStyles,
  EventCover,
  IconButton,
  Row,
} from '../../../components';
import type {BannerEdit} from './useBannerEdit';
import type {EventForm} from './useEventForm';

export function BannerField({
  form,
  banner,
}: {
  form: EventForm;
  banner: BannerEdit;
}) {
  const styles = useStyles();
  const occasionType = useWatch({control: form.control, name: 'occasionType'});
  const {bannerKey, previewUri} = banner;
  const hasBanner = bannerKey !== null || previewUri !== undefined;
  return (
    <EventCover
      event={{occasionType, bannerKey}}
      previewUri={previewUri}
      minHeight={156}
      style={styles.cover}>
      <Row gap="sm" justify="flex-end">
        {hasBanner && (
          <IconButton
            icon={Trash}
            label="Remove banner"
            onPress={banner.removeBanner}
          />
        )}
        <Button
          label={hasBanner ? 'Change banner' : 'Add banner'}
          icon={ImagePlus}
          variant="neutral"
          size="small"
          onPress={banner.pickBanner}
        />
      </Row>
    </EventCover>
  );
}

const useStyles = createThemedStyles(({radii, spacing}) => ({
  cover: {padding: spacing.md, borderRadius: radii.sheet},
}));
