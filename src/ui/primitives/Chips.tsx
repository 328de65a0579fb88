import { tint } from '../theme/palette';
import { themedStyles } from '../theme/theme';
import { RADIUS, SPACE, TOUCH_TARGET } from '../theme/tokens';
import { Row } from './Layout';
import { Text } from './Text';
import { Touch } from './Touch';

interface ChipsProps<Option> {
  label: string;
  options: readonly Option[];
  selected: Option | null | undefined;
  /** Evens out the lines where the last would otherwise hold one chip. */
  perRow?: number;
  /** For chips beside a field. On a phone, growing ones would take its whole row. */
  compact?: boolean;
  nameOf(option: Option): string;
  onSelect(option: Option): void;
}

/** A choice of one. The chips share a line while they fit, and wrap when they don't. */
export function Chips<Option>({
  label,
  options,
  selected,
  perRow,
  compact,
  nameOf,
  onSelect,
}: ChipsProps<Option>) {
  const styles = useStyles();
  // Until one is chosen, greyed chips would look disabled.
  const isAnswered = options.some((option) => option === selected);
  return (
    <Row wrap role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const name = nameOf(option);
        const checked = option === selected;
        return (
          <Touch
            key={name}
            role="radio"
            label={name}
            aria-checked={checked}
            onPress={() => onSelect(option)}
            style={[
              styles.chip,
              !compact && styles.grow,
              checked && styles.checked,
              !!perRow && { minWidth: `${100 / (perRow + 0.5)}%` },
            ]}
          >
            <Text
              variant="strong"
              tone={checked ? 'accent' : isAnswered ? 'second' : 'text'}
              centred
              style={styles.name}
            >
              {name}
            </Text>
          </Touch>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  group: { alignItems: 'stretch' },
  chip: {
    maxWidth: '100%',
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  grow: { flexGrow: 1 },
  checked: { borderColor: palette.accent, backgroundColor: tint(palette, palette.accent) },
  name: { fontSize: 14 },
}));
