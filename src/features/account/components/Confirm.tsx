import { useMutation } from '@tanstack/react-query';

import { Button } from '@/components/Button';
import { Copy } from '@/components/Copy';
import { Problem } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { strings } from '@/strings';

interface Props {
  title: string;
  warning: string;
  label: string;
  action(): Promise<void>;
  explainFailure(error: Error): string;
  onClose(): void;
}

export function Confirm({ title, warning, label, action, explainFailure, onClose }: Props) {
  const { mutate, isPending, error } = useMutation({ mutationFn: action });
  return (
    <Sheet title={title} onClose={onClose}>
      <Copy>{warning}</Copy>
      {error && <Problem message={explainFailure(error)} />}
      <Button look="tinted" accent="red" label={label} busy={isPending} onPress={() => mutate()} />
      <Button look="plain" label={strings.common.cancel} onPress={onClose} />
    </Sheet>
  );
}
