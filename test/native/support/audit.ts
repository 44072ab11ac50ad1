import { StyleSheet } from 'react-native';
import { findHostElements } from './render';

const TEXT_TYPES = ['RCTText', 'RCTVirtualText'];
/** The real components convert `aria-label`, but the Jest preset replaces them. */
const MOCKED_TYPES = ['Image', 'TextInput'];
const LEAF_ROLES = ['button', 'checkbox', 'img', 'progressbar', 'radio', 'switch', 'tab'];

const getStyle = ({ props }) => StyleSheet.flatten(props.style) ?? {};

/** Each pattern works in react-native-web, but fails or behaves differently on a phone. */
const RULES = {
  'text outside <Text>': ({ type, children }) =>
    !TEXT_TYPES.includes(type) && children.some(child => typeof child === 'string'),
  'an aria-* prop that React Native does not convert': ({ type, props }) =>
    !MOCKED_TYPES.includes(type) && (props['aria-label'] || props['aria-live']),
  'a collapsable view whose children are reattached when aria-hidden changes': ({ type, props }) =>
    type === 'RCTView' &&
    props.accessibilityElementsHidden === false &&
    props.collapsable !== false,
  'aspectRatio with maxWidth': element =>
    getStyle(element).aspectRatio && getStyle(element).maxWidth,
  'a role without `accessible`': ({ props }) =>
    LEAF_ROLES.includes(props.role) && !props.accessible,
  'text without a font family': element =>
    element.type === 'RCTText' && !getStyle(element).fontFamily,
};

const describeElement = ({ type, props }) => {
  const scalarProps = Object.entries(props).filter(([, value]) =>
    ['string', 'number', 'boolean'].includes(typeof value)
  );
  return `<${type} ${scalarProps.map(([name, value]) => `${name}=${value}`).join(' ')}>`;
};

export const findViolations = () =>
  Object.entries(RULES).flatMap(([rule, isViolation]) =>
    findHostElements(isViolation).map(element => `${rule}: ${describeElement(element)}`)
  );
