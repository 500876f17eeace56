import { createContext, use } from 'react';
import { BRAND } from './brand.js';

export const palettes = {
  light: {
    isDark: false,
    background: '#f5f5f5',
    card: '#ffffff',
    text: '#1a1a2e',
    muted: '#5c5c6b',
    border: '#e0e0e0',
    control: '#84848f',
    accent: BRAND.green,
    onAccent: '#ffffff',
    selected: '#e8f5e9',
    gold: BRAND.gold,
    goldText: '#7a5c1e',
    goldFill: BRAND.paper,
    danger: '#c62828',
    dangerFill: '#fdecec',
    thumb: '#ffffff',
    scrim: 'rgba(0, 0, 0, 0.5)',
  },
  dark: {
    isDark: true,
    background: BRAND.ink,
    card: '#1a1a2e',
    text: '#e8e8e8',
    muted: '#a8a8ba',
    border: '#2a2a3e',
    control: '#74748c',
    accent: '#7fcf96',
    onAccent: BRAND.ink,
    selected: '#1a3a2e',
    gold: BRAND.gold,
    goldText: '#dcc08c',
    goldFill: '#2e281c',
    danger: '#ff8a8a',
    dangerFill: '#3a1c24',
    thumb: '#ffffff',
    scrim: 'rgba(0, 0, 0, 0.65)',
  },
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radius = { field: 10, card: 12, dialog: 16, pill: 999 };
export const TOUCH_TARGET = 44;

/** Keeps lines readable on tablets and in landscape. */
export const column = { width: '100%', maxWidth: 720, alignSelf: 'center' };

/** The content style of a scrolling list of cards. */
export const listContent = { ...column, flexGrow: 1, padding: space.lg, gap: space.sm };

export const ThemeContext = createContext(palettes.light);

export const useColors = () => use(ThemeContext);
