/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import {CircleAlert, CircleCheck, Info} from 'lucide-preact';
import type {ComponentChildren} from 'preact';

type Tone = 'info' | 'success' | 'danger';

const TONE_ICONS = {info: Info, success: CircleCheck, danger: CircleAlert};

export function Notice({
  tone,
  title,
  children,
}: {
  tone: Tone;
  title: string;
  children?: ComponentChildren;
}) {
  const Icon = TONE_ICONS[tone];
  return (
    <div
      class={`notice ${tone}-tone`}
      role={tone === 'danger' ? 'alert' : 'status'}>
      <Icon size={20} />
      <div>
        <b>{title}</b>
        {children && <p>{children}</p>}
      </div>
    </div>
  );
}
