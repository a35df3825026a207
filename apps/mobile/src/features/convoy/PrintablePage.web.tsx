import { t } from '@convoy/words';
import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import { Button, layout } from '@/ui';

export function PrintablePage({ title, html }: { title: string; html: string }): ReactNode {
  const frame = useRef<HTMLIFrameElement>(null);
  return (
    <>
      <iframe
        ref={frame}
        title={title}
        srcDoc={html}
        sandbox="allow-same-origin allow-modals"
        style={{ flex: 1, border: 0, background: 'white' }}
      />
      <View style={[layout.column, layout.padded]}>
        <Button
          icon="printer-outline"
          label={t('Print')}
          onPress={() => frame.current?.contentWindow?.print()}
        />
      </View>
    </>
  );
}
