import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { RowGroup } from '../../../components/layout/RowGroup';
import { SectionHeader } from '../../../components/layout/SectionHeader';

export function TitledGroup({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View>
      <SectionHeader title={title} />
      <RowGroup>{children}</RowGroup>
    </View>
  );
}
