import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  ChevronRightIcon,
  PinIcon,
  SquareCheckIcon,
  SquareIcon,
  Text,
  Touchable,
} from '../../../components/ui';
import { themed, TOUCH_TARGET, useColors } from '../../../core/theme';
import { useLazyModule } from '../../../shared/lazyModule';
import { useWiki } from '../hooks/useWiki';
import { wikiModule } from '../wikiModule';

interface Props {
  roomId: string;
  onPress: () => void;
}

/** The first two lines of the wiki. Renders nothing while the wiki is empty or loading. */
export function WikiStrip({ roomId, onPress }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { accent, inkSecond } = useColors();
  const body = useWiki(roomId).data?.body ?? '';
  const lines = useLazyModule(wikiModule).exports?.summarizeWiki(body) ?? [];
  if (lines.length === 0) return null;

  return (
    <Touchable
      role="button"
      aria-label={t('wiki.stripLabel', { summary: lines.map(({ text }) => text).join(' / ') })}
      onPress={() => onPress()}
      style={styles.strip}
    >
      <PinIcon size={17} color={accent} />
      <View style={styles.lines}>
        {lines.map(({ text, checked }, index) => (
          <View key={index} style={styles.line}>
            {checked === true && <SquareCheckIcon size={14} color={accent} />}
            {checked === false && <SquareIcon size={14} color={inkSecond} />}
            <Text
              variant={index === 0 ? 'detail' : 'small'}
              tone={index === 0 ? 'ink' : 'inkSecond'}
              bold={index === 0}
              numberOfLines={1}
              style={styles.text}
            >
              {text}
            </Text>
          </View>
        ))}
      </View>
      <ChevronRightIcon size={18} color={accent} />
    </Touchable>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    strip: {
      minHeight: TOUCH_TARGET,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      paddingHorizontal: 16,
      paddingVertical: 6,
      borderBottomWidth: 1,
      borderColor: colors.accentLine,
      backgroundColor: colors.accentTint,
      outlineOffset: -2,
    },
    lines: { flex: 1 },
    line: { flexDirection: 'row', alignItems: 'center', gap: 5 },
    text: { flex: 1 },
  }),
);
