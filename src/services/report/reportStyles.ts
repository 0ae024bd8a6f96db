import { COLOR_TOKENS } from '../../constants/colors';
import { PAGE_MARGIN_POINTS } from '../files/FileService';
import { html } from './html';

const COLORS = COLOR_TOKENS.light;

/** Marks are borders and strokes, because a print engine may leave backgrounds out. */
export const REPORT_STYLES = html`<style>
  @page {
    margin: ${PAGE_MARGIN_POINTS}pt;
  }
  body {
    margin: 0;
    color: ${COLORS.text};
    font:
      12px/17px -apple-system,
      Roboto,
      Helvetica,
      Arial,
      sans-serif;
    font-variant-numeric: tabular-nums;
    -webkit-text-size-adjust: 100%;
  }
  header {
    padding-bottom: 10px;
    border-bottom: 2px solid ${COLORS.primary};
  }
  h1 {
    margin: 0;
    font-size: 22px;
    line-height: 28px;
  }
  h2 {
    margin: 0 0 8px;
    color: ${COLORS.primary};
    font-size: 14px;
  }
  p {
    margin: 6px 0 0;
  }
  section {
    margin-top: 16px;
    break-inside: avoid;
  }
  header p,
  dt,
  th,
  .note,
  .legend,
  li span {
    color: ${COLORS.textSecondary};
  }
  dt,
  th,
  .note,
  .legend {
    font-size: 11px;
    line-height: 15px;
  }
  dl {
    display: flex;
    gap: 8px;
    margin: 0;
  }
  dl div {
    display: flex;
    flex: 1;
    flex-direction: column-reverse;
    justify-content: flex-end;
    padding: 8px 10px;
    border: 1px solid ${COLORS.border};
    border-radius: 8px;
  }
  dd {
    margin: 0;
    font-size: 20px;
    font-weight: 700;
    line-height: 26px;
  }
  table {
    width: 100%;
    margin-top: 8px;
    border-collapse: collapse;
  }
  th,
  td,
  li {
    padding: 2px 0;
    border-bottom: 1px solid ${COLORS.border};
  }
  th,
  td {
    text-align: right;
    vertical-align: bottom;
  }
  th + th {
    width: 15%;
    padding-left: 8px;
  }
  th:first-child,
  td:first-child {
    text-align: left;
  }
  ol {
    margin: 0;
    padding: 0;
    columns: 2;
    column-gap: 28px;
  }
  li {
    display: flex;
    gap: 8px;
    break-inside: avoid;
    white-space: nowrap;
  }
  li bdi {
    flex: 1;
    overflow: hidden;
    text-align: left;
    text-overflow: ellipsis;
  }
  li b {
    width: 40px;
    text-align: right;
  }
  svg {
    display: block;
    width: 100%;
  }
  svg text {
    fill: ${COLORS.textSecondary};
    font-size: 11px;
  }
  path {
    fill: none;
    stroke: currentColor;
  }
  path.quota {
    stroke-width: 2;
    stroke-linejoin: round;
  }
  .grid {
    color: ${COLORS.border};
  }
  .bars {
    color: ${COLORS.chartPrimary};
  }
  .gaps {
    color: ${COLORS.outline};
  }
  .quota {
    color: ${COLORS.text};
  }
  .legend {
    display: flex;
    gap: 18px;
  }
  i {
    display: inline-block;
    width: 14px;
    margin-right: 6px;
    border-top: 2px solid;
    vertical-align: middle;
  }
  i.bars {
    border-top-width: 9px;
  }
</style>`;
