import {
  gradients,
  palette,
  radii,
  shadows,
  tones,
} from '../../src/styles/theme';

const variables = {
  ...palette,
  goodTint: tones.good.tint,
  cautionTint: tones.caution.tint,
  badTint: tones.bad.tint,
  stage: `linear-gradient(135deg, ${gradients.stage.join()})`,
  panelRadius: `${radii.panel}px`,
  fieldRadius: `${radii.md}px`,
  panelShadow: shadows.raised,
};

/** Sets the app's design tokens on `element` as CSS custom properties. */
export function applyTheme(element) {
  for (const [name, value] of Object.entries(variables)) {
    element.style.setProperty(`--${name}`, value);
  }
}
