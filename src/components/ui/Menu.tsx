import { useState } from 'react';
import { IconButton } from '../common/Button';
import { IconTile, type IconName } from '../common/Icon';
import { Row } from '../common/Row';
import { Sheet } from './Sheet';

interface MenuItem {
  title: string;
  subtitle?: string;
  icon: IconName;
  danger?: boolean;
  onPress: () => void;
}

/** The "More" button of a header, and the sheet of choices that it opens. */
export const Menu = ({ title, items }: { title: string; items: (MenuItem | false)[] }) => {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton variant="glass" icon="dots-vertical" label="More" onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          {items
            .filter(item => item !== false)
            .map(item => (
              <Row
                key={item.title}
                title={item.title}
                subtitle={item.subtitle}
                leading={<IconTile name={item.icon} tone={item.danger ? 'danger' : 'accent-ink'} />}
                trailing={null}
                onPress={() => {
                  setOpen(false);
                  item.onPress();
                }}
              />
            ))}
        </Sheet>
      )}
    </>
  );
};
