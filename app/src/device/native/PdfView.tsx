import {StyleSheet, View} from 'react-native';
import Pdf from 'react-native-pdf';
import type {PdfViewProps} from '../views';

const FIT_WIDTH = 0;

export function PdfView({file, label, onError}: PdfViewProps) {
  return (
    <View role="document" aria-label={label} style={styles.fill}>
      <Pdf
        source={{uri: file.uri}}
        fitPolicy={FIT_WIDTH}
        trustAllCerts={false}
        onError={() => onError()}
        style={styles.fill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1, backgroundColor: 'transparent'},
});
