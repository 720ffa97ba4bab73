import { useImperativeHandle, useLayoutEffect, useRef, type ReactElement, type Ref } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  useWindowDimensions,
  type TextProps,
} from 'react-native';

type RenderText = (props: TextProps, ref: Ref<HTMLElement | null>) => ReactElement;

/** React Native's default, in points. */
const DEFAULT_FONT_SIZE = 14;
const HANGUL_SYLLABLE = /[가-힣]/;

function applyFontScale(): void {
  const fontScale = Number(new URLSearchParams(window.location.search).get('fontScale') ?? 1);
  Object.assign(Dimensions.get('window'), { fontScale });
}

function useScaledProps(props: TextProps): TextProps {
  const { fontScale } = useWindowDimensions();
  if (props.allowFontScaling === false) return props;
  const factor = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize = DEFAULT_FONT_SIZE, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const scaledStyle = {
    fontSize: fontSize * factor,
    lineHeight: lineHeight && lineHeight * factor,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/** Emulates `adjustsFontSizeToFit` on one line. */
function fitFontSize(element: HTMLElement, { style }: TextProps): void {
  const { fontSize = DEFAULT_FONT_SIZE } = StyleSheet.flatten(style) ?? {};
  element.style.fontSize = `${fontSize}px`;
  const range = new Range();
  range.selectNodeContents(element);
  const share = element.getBoundingClientRect().width / range.getBoundingClientRect().width;
  if (share < 1) element.style.fontSize = `${Math.floor(fontSize * share)}px`;
}

function addNativeTextProps(render: RenderText): RenderText {
  return function NativeText(props, forwardedRef) {
    const scaledProps = useScaledProps(props);
    const elementRef = useRef<HTMLElement>(null);
    useImperativeHandle<HTMLElement | null, HTMLElement | null>(
      forwardedRef,
      () => elementRef.current,
      [],
    );
    useLayoutEffect(() => {
      const element = elementRef.current;
      if (!element) return;
      const keepsWords =
        props.lineBreakStrategyIOS === 'hangul-word' && HANGUL_SYLLABLE.test(element.textContent);
      element.style.wordBreak = keepsWords ? 'keep-all' : '';
      if (props.adjustsFontSizeToFit) fitFontSize(element, scaledProps);
    });
    return render(scaledProps, elementRef);
  };
}

/**
 * Adds what react-native-web's text ignores: the system text size, shrinking to fit, and Korean
 * line breaks. The size is the query parameter `fontScale`, which is read again on each resize.
 */
export function emulateSystemText(): void {
  applyFontScale();
  Dimensions.addEventListener('change', applyFontScale);
  // This depends on an internal of react-native-web 0.21: both are `forwardRef` objects.
  for (const component of [Text, TextInput] as unknown as { render: RenderText }[]) {
    component.render = addNativeTextProps(component.render);
  }
}
