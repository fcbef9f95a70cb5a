import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {type JsxAST, SvgAst, parse} from 'react-native-svg';

/** `SvgXml` would parse the same logo again in each row. */
const astsByXml = new Map<string, JsxAST | null>();

function parseLogo(xml: string): JsxAST | null {
  const ast = astsByXml.get(xml) ?? parse(xml);
  astsByXml.set(xml, ast);
  return ast;
}

interface TokenLogoProps {
  /** A bundled SVG. */
  xml: string;
  size: number;
}

export const TokenLogo = memo(function TokenLogoView({
  xml,
  size,
}: TokenLogoProps) {
  const dimensions = {width: size, height: size};
  return (
    <View
      aria-hidden
      style={[styles.frame, dimensions, {borderRadius: size / 2}]}>
      <SvgAst ast={parseLogo(xml)} override={dimensions} />
    </View>
  );
});

const styles = StyleSheet.create({frame: {overflow: 'hidden'}});
