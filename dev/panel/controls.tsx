import { useId, useState, type ReactElement, type ReactNode } from 'react';

interface SectionProps {
  title: string;
  /** Draws attention once, when the section mounts. */
  isFlashing?: boolean;
  children: ReactNode;
}

export function Section({ title, isFlashing, children }: SectionProps): ReactElement {
  return (
    <section>
      <h2>{title}</h2>
      <div className="card" data-flashing={isFlashing}>
        {children}
      </div>
    </section>
  );
}

export function Row({ label, children }: { label: string; children: ReactNode }): ReactElement {
  const labelId = useId();
  return (
    <div className="row" role="group" aria-labelledby={labelId}>
      <span id={labelId}>{label}</span>
      <div className="row-controls">{children}</div>
    </div>
  );
}

interface ChoiceProps<Value> {
  label: string;
  value: Value;
  options: readonly (readonly [value: Value, label: string])[];
  onChange: (value: Value) => void;
}

export function Choice<Value>({
  label,
  value,
  options,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <Row label={label}>
      <div className="segments">
        {options.map(([optionValue, optionLabel]) => (
          <button
            key={optionLabel}
            aria-pressed={optionValue === value}
            onClick={() => onChange(optionValue)}
          >
            {optionLabel}
          </button>
        ))}
      </div>
    </Row>
  );
}

interface ActionButtonProps {
  label: string;
  isPrimary?: boolean;
  onPress: () => Promise<void>;
}

/** Disabled while its action runs. A failure is shown beside it. */
export function ActionButton({ label, isPrimary, onPress }: ActionButtonProps): ReactElement {
  const [isRunning, setIsRunning] = useState(false);
  const [errorText, setErrorText] = useState<string | null>(null);

  async function runAction(): Promise<void> {
    setIsRunning(true);
    setErrorText(await onPress().then(() => null, String));
    setIsRunning(false);
  }

  return (
    <>
      <button
        className={isPrimary ? 'action primary' : 'action'}
        disabled={isRunning}
        onClick={runAction}
      >
        {label}
      </button>
      {errorText !== null && <p role="alert">{errorText}</p>}
    </>
  );
}
