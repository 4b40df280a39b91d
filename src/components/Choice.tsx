import { Copy } from './Copy';
import { View, Pressable } from './primitives';

interface ChipProps {
  label: string;
  role: 'radio' | 'checkbox';
  checked: boolean;
  onPress(): void;
  /** For a chip that should not draw the eye from what it sits beside. */
  quiet?: boolean;
}

export function Chip({ label, role, checked, onPress, quiet }: ChipProps) {
  const on = quiet ? 'border-primary bg-primary-tint' : 'border-primary bg-primary';
  return (
    <Pressable
      role={role}
      aria-checked={checked}
      onPress={onPress}
      className={`min-h-11 min-w-11 items-center justify-center rounded-xl border active:opacity-70 ${quiet ? 'px-3' : 'grow px-2'} ${
        checked ? on : 'border-border bg-background'
      }`}
    >
      <Copy variant="label" tone={checked ? (quiet ? 'primary' : 'on-primary') : 'muted'}>
        {label}
      </Copy>
    </Pressable>
  );
}

interface Props<Value> {
  label: string;
  options: readonly Value[];
  labelOf(option: NoInfer<Value>): string;
  /** One value, or a list when several can be on. */
  chosen: NoInfer<Value | readonly Value[]>;
  onPress(option: NoInfer<Value>): void;
}

export function Choice<Value extends string | number>({
  label,
  options,
  labelOf,
  chosen,
  onPress,
}: Props<Value>) {
  const isSeveral = Array.isArray(chosen);
  return (
    <View
      role={isSeveral ? 'group' : 'radiogroup'}
      aria-label={label}
      className="flex-row flex-wrap gap-1"
    >
      {options.map((option) => (
        <Chip
          key={option}
          label={labelOf(option)}
          role={isSeveral ? 'checkbox' : 'radio'}
          checked={isSeveral ? chosen.includes(option) : chosen === option}
          onPress={() => onPress(option)}
        />
      ))}
    </View>
  );
}
