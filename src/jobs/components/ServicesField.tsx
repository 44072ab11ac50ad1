import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { ChooseMany } from '@/components';
import { SERVICES, STOP_NAMES, type Service } from '@/constants/trade';

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Service[]>;
}

/** A multi-select of the services, bound to field `name` of a react-hook-form form. */
export const ServicesField = <Values extends FieldValues, Output>(props: Props<Values, Output>) => {
  const { field, fieldState } = useController(props);
  return (
    <ChooseMany
      label="Services"
      options={SERVICES}
      nameOf={service => STOP_NAMES[service]}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
};
