import {type ReactNode, useState} from 'react';

interface SectionProps {
  title: string;
  children: ReactNode;
}

export function PanelSection({title, children}: SectionProps) {
  return (
    <section className="panel-section">
      <h2>{title}</h2>
      <div className="panel-controls">{children}</div>
    </section>
  );
}

interface ToggleProps {
  label: string;
  isInitiallyOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function PanelToggle({label, isInitiallyOn, onChange}: ToggleProps) {
  return (
    <label className="panel-toggle">
      {label}
      <input
        type="checkbox"
        role="switch"
        defaultChecked={isInitiallyOn}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

interface TextActionProps {
  label: string;
  initialText: string;
  actionLabel: string;
  onSubmit: (text: string) => void;
}

export function PanelTextAction({
  label,
  initialText,
  actionLabel,
  onSubmit,
}: TextActionProps) {
  const [text, setText] = useState(initialText);
  return (
    <form
      className="panel-text-action"
      onSubmit={event => {
        event.preventDefault();
        onSubmit(text);
      }}>
      <label>
        {label}
        <input
          value={text}
          spellCheck={false}
          onChange={event => setText(event.target.value)}
        />
      </label>
      <button>{actionLabel}</button>
    </form>
  );
}
