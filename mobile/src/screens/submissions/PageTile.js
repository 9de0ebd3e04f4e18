import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { Center, Column } from '../../components/layout';
import { FileThumbnail, PAGE_ASPECT_RATIO } from '../../components/media/FileThumbnail';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';

const BADGE_PROPS = {
  minWidth: 26,
  height: 26,
  borderRadius: '$round',
  backgroundColor: '$heroEnd',
};

/** A page's thumbnail with its number. A PDF also shows its name. */
export function PageTile({ file, width, label, pageRange, onOpen, onRemove, ...props }) {
  const { t } = useTranslation();
  return (
    <Column width={width}>
      <Touchable label={label} onPress={onOpen} {...props}>
        <Column>
          <FileThumbnail file={file} width={width} />
          {pageRange ? (
            <Center {...BADGE_PROPS} position="absolute" left={6} bottom={6} paddingHorizontal={7}>
              <Text variant="captionStrong" color="$onHero" allowFontScaling={false}>
                {pageRange}
              </Text>
            </Center>
          ) : null}
        </Column>
        {file.name ? (
          <Text variant="small" marginTop="$xs" numberOfLines={2}>
            {file.name}
          </Text>
        ) : null}
      </Touchable>
      {onRemove && (
        <Touchable
          label={t('submissions.page.removeLabel', { label })}
          style={styles.removeButton}
          onPress={onRemove}
        >
          <Center {...BADGE_PROPS}>
            <Icon icon={X} color="$onHero" size={15} strokeWidth={2.25} />
          </Center>
        </Touchable>
      )}
    </Column>
  );
}

export function AddPageTile({ width, isBusy, onPress }) {
  const { t } = useTranslation();
  return (
    <Touchable
      label={t('submissions.page.add')}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
    >
      <Center
        gap="$xs"
        width={width}
        minHeight={width * PAGE_ASPECT_RATIO}
        padding="$xs"
        borderRadius="$page"
        borderWidth={1}
        borderStyle="dashed"
        borderColor="$inputBorder"
      >
        {isBusy ? <Spinner /> : <Icon icon={Plus} color="$brand" size={24} />}
        <Text variant="captionStrong" color="$brand" textAlign="center" maxFontSizeMultiplier={1.2}>
          {t('invoices.review.add')}
        </Text>
      </Center>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  removeButton: {
    position: 'absolute',
    top: -7,
    right: -7,
    width: 44,
    height: 44,
    alignItems: 'flex-end',
  },
});
