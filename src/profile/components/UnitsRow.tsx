import { useState } from 'react';
import { View } from 'react-native';
import { Button, ChooseOne, Row, Section, Sheet, Text, ToggleRow } from '@/components';
import { DATE_ORDERS, LENGTH_UNITS } from '@/constants/trade';
import { useAction } from '@/hooks';
import {
  DATE_ORDER_NAMES,
  describeUnits,
  exampleDate,
  LENGTH_NAMES,
  TEMPERATURE_NAMES,
} from '../helpers/settings.helper';
import { useSettings } from '../hooks/useSettings';
import { changeSettings } from '../store/settings.store';

const TITLE = 'Units and dates';

export const UnitsRow = () => {
  const settings = useSettings();
  const change = useAction(changeSettings).mutate;
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <Row
        icon="ruler"
        title={TITLE}
        subtitle={describeUnits(settings)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={TITLE} onClose={close} footer={<Button title="Done" onPress={close} />}>
          <Section title="Length">
            <ChooseOne
              label="Length"
              options={LENGTH_UNITS}
              nameOf={unit => LENGTH_NAMES[unit]}
              value={settings.lengthUnit}
              onChange={lengthUnit => change({ lengthUnit })}
            />
          </Section>
          <Section title="Temperature">
            <ChooseOne
              label="Temperature"
              options={['F', 'C'] as const}
              nameOf={unit => TEMPERATURE_NAMES[unit]}
              value={settings.tempUnit}
              onChange={tempUnit => change({ tempUnit })}
            />
          </Section>
          <Section title="Date order">
            <View role="radiogroup" aria-label="Date order" className="gap-2">
              {DATE_ORDERS.map(dateOrder => (
                <ToggleRow
                  key={dateOrder}
                  kind="radio"
                  title={DATE_ORDER_NAMES[dateOrder]}
                  subtitle={exampleDate(dateOrder)}
                  checked={dateOrder === settings.dateOrder}
                  onChange={() => change({ dateOrder })}
                />
              ))}
            </View>
          </Section>
          <Text variant="caption" tone="muted">
            A photo’s band keeps the units and date order that it was shot with.
          </Text>
        </Sheet>
      )}
    </>
  );
};
