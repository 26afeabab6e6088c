/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type {LucideIcon} from 'lucide-preact';
import type {ComponentChildren} from 'preact';

type OutcomeProps = {
  icon: LucideIcon;
  tone?: 'brand' | 'neutral' | 'info' | 'success';
  title: string;
  children: ComponentChildren;
};

/** A centred icon, heading and explanation that replace a form or a QR code. */
export function Outcome({
  icon: Icon,
  tone = 'brand',
  title,
  children,
}: OutcomeProps) {
  return (
    <div class="outcome">
      <div class={`badge ${tone}-tone`}>
        <Icon size={30} />
      </div>
      <h2>{title}</h2>
      <p class="secondary">{children}</p>
    </div>
  );
}
