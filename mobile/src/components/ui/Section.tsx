import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { Hairline } from './Hairline';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  title?: string;
  footer?: string;
  /** "rows" parts the children with hairlines; "group" also puts them on a card, as in settings. */
  layout?: 'rows' | 'group' | 'free';
  children?: ReactNode;
}

export function Section({ title, footer, layout = 'rows', children }: Props) {
  const rows = Children.toArray(children).map((child, index) => (
    <Fragment key={isValidElement(child) ? child.key : index}>
      {index > 0 && <Hairline />}
      {child}
    </Fragment>
  ));
  return (
    <Stack gap={layout === 'rows' ? 'tight' : 'small'}>
      {title ? (
        <Text role="heading" preset="overline" tone="secondary">
          {title}
        </Text>
      ) : null}
      {layout === 'free' && children}
      {layout === 'rows' && <View>{rows}</View>}
      {layout === 'group' && <Card style={styles.group}>{rows}</Card>}
      {footer ? (
        <Text preset="note" tone="secondary">
          {footer}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({ group: { paddingVertical: 0, gap: 0 } });
