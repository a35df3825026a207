import { type ReactNode, useState } from 'react';
import type { IconName } from './Icon';
import { CheckRow, Row } from './Row';
import { Sheet } from './Sheet';

interface Props {
  label: string;
  icon: IconName;
  /** What choosing nothing is called. */
  none: string;
  /** What to call a choice that is not among the options. */
  unlisted: string;
  options: { id: string; name: string }[];
  value: string | null | undefined;
  onChange: (id: string | null) => void;
}

/** A row that opens a list to choose one thing from, or none. */
export function Picker({ label, icon, none, unlisted, options, value, onChange }: Props): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Row
        icon={icon}
        title={options.find(({ id }) => id === value)?.name ?? (value ? unlisted : none)}
        subtitle={label}
        onPress={() => setOpen(true)}
      />
      <Sheet title={label} body="rows" isOpen={isOpen} onClose={() => setOpen(false)}>
        {[{ id: null, name: none }, ...options].map(({ id, name }) => (
          <CheckRow
            key={id}
            role="radio"
            title={name}
            isOn={id === (value ?? null)}
            onChange={() => {
              setOpen(false);
              onChange(id);
            }}
          />
        ))}
      </Sheet>
    </>
  );
}
