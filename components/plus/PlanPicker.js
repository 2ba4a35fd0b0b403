import { StyleSheet, View } from 'react-native';

import { spacing } from '../../global/theme.js';
import { LoadingState } from '../ui/LoadingState.js';
import { Notice } from '../ui/Notice.js';
import { Section } from '../ui/Section.js';
import { Text } from '../ui/Text.js';
import { PlanOption } from './PlanOption.js';
import { PLANS } from './plans.js';

export function PlanPicker({ paywall }) {
  const { products, selectedProduct, loadErrorMessage } = paywall;

  if (loadErrorMessage) {
    return (
      <Notice
        tone="warning"
        title="Prices could not be loaded"
        message={loadErrorMessage}
        actionLabel="Try again"
        onAction={paywall.reloadProducts}
      />
    );
  }
  if (!selectedProduct) {
    return <LoadingState label="Loading prices" />;
  }
  return (
    <Section title="Choose a plan">
      <View role="radiogroup" aria-label="Plan" style={styles.options}>
        {products.map((product) => (
          <PlanOption
            key={product.id}
            product={product}
            isSelected={product === selectedProduct}
            onPress={() => paywall.selectProduct(product.id)}
          />
        ))}
      </View>
      <Text variant="metadata">
        Both plans unlock the same features. {PLANS[selectedProduct.kind].terms}
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
