import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text, type TextProps } from './text';

export function SectionTitle({ style, ...props }: TextProps): ReactElement {
    return <Text role="heading" variant="title" style={[styles.title, style]} {...props} />;
}

const styles = StyleSheet.create({ title: { paddingTop: 18, paddingBottom: 10 } });
