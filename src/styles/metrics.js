export const spacing = { gutter: 20, card: 16, gap: 12, small: 8 };

export const radii = { sheet: 32, card: 20, button: 18, control: 14, tile: 13, badge: 9 };

export const sizes = { button: 54, headerButton: 46, touchTarget: 44, iconTile: 42 };
