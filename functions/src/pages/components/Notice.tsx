/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import {CircleAlert, CircleCheck, Info, type LucideIcon} from 'lucide-preact';
import type {ComponentChildren} from 'preact';

type Tone = 'neutral' | 'success' | 'danger';

const TONE_ICONS = {neutral: Info, success: CircleCheck, danger: CircleAlert};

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
    <div class={`notice ${tone}`} role={tone === 'danger' ? 'alert' : 'status'}>
      <Icon size={22} />
      <div>
        <b>{title}</b>
        {children && <p>{children}</p>}
      </div>
    </div>
  );
}

type OutcomeProps = {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  children: ComponentChildren;
};

/** A centred icon, heading and explanation that stand where a form or a ticket would. */
export function Outcome({
  icon: Icon,
  tone = 'neutral',
  title,
  children,
}: OutcomeProps) {
  return (
    <div class="outcome">
      <div class={`badge ${tone}`}>
        <Icon size={30} />
      </div>
      <h2>{title}</h2>
      <p class="secondary">{children}</p>
    </div>
  );
}
