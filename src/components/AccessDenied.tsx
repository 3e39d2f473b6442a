import type { ReactNode } from 'react';
import { openSystemSettings } from '../platform/system-settings';
import { useAction } from '../state/use-action';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import type { Glyph } from '../ui/Icon';

interface Props {
  icon: Glyph;
  title: string;
  /** What the access is for. */
  reason: string;
  onRetry: () => void;
}

export function AccessDenied({ icon, title, reason, onRetry }: Props): ReactNode {
  const act = useAction();
  const open = openSystemSettings;
  const retry = { label: 'Try again', onPress: onRetry };
  if (!open) {
    const detail = `${reason} Allow it in this site’s settings, beside the browser’s address bar.`;
    return <EmptyState icon={icon} title={title} detail={detail} action={retry} />;
  }
  return (
    <EmptyState
      icon={icon}
      title={title}
      detail={`${reason} Allow it in the system’s settings.`}
      action={{ label: 'Open settings', onPress: () => act(open) }}
    >
      <Button kind="plain" {...retry} />
    </EmptyState>
  );
}
