import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLOURS } from '../../constants/theme';
import { SurfaceContext } from '../../contexts/ThemeContext';
import { i18n } from '../../locales/i18n';
import { EmptyState } from './EmptyState';

/** Reports a render error to `onError`, and offers to mount the children afresh. */
export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;

    return (
      <SurfaceContext value="dark">
        <View style={styles.screen}>
          <EmptyState
            icon={TriangleAlert}
            title={i18n.t('states.crashTitle')}
            message={i18n.t('states.crashMessage')}
            action={{
              label: i18n.t('states.crashAction'),
              onPress: () => this.setState({ hasCrashed: false }),
            }}
          />
        </View>
      </SurfaceContext>
    );
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLOURS.charcoal },
});
