import { screen } from '@testing-library/react-native';

const TEXT_TYPES = ['Text', 'TextInput'];

function listNodeProblems(node, ancestors) {
  const path = ancestors.map(({ type }) => type).slice(-3);
  if (typeof node === 'string') {
    const isInText = ancestors.some(({ type }) => TEXT_TYPES.includes(type));
    return isInText || node === '' ? [] : [`The text "${node}" is outside Text, in ${path}.`];
  }
  // VoiceOver treats an accessible view as one element, and skips the controls inside it.
  const isControl = node.props.onClick || node.type === 'TextInput';
  const isHidden = isControl && ancestors.some(({ props }) => props.accessible);
  return [
    ...(isHidden
      ? [`The control "${node.props.accessibilityLabel}" is in an accessible view.`]
      : []),
    ...(node.children ?? []).flatMap(child => listNodeProblems(child, [...ancestors, node])),
  ];
}

/** Lists what the browser and the test renderer accept, and a phone does not. */
export function listNativeTreeProblems() {
  return [screen.toJSON()].flat().flatMap(node => listNodeProblems(node, []));
}
