/** The font list names a Japanese and both Chinese faces, since text in any of them can occur in every UI language. */
export const PDF_STYLESHEET = `
@page { size: A4; margin: 14mm; }
body {
    margin: 0;
    font: 9pt/1.35 -apple-system, Roboto, sans-serif, "Hiragino Sans", "PingFang TC", "PingFang SC", "Noto Sans CJK JP";
    font-variant-numeric: tabular-nums;
}
h1 { margin: 0; font-size: 17pt; }
h2 { font-size: 12pt; page-break-before: always; }
small { display: block; font-size: 7.5pt; font-weight: normal; color: dimgray; white-space: pre-wrap; }
h1 small { font-size: 9pt; }
dl { display: flex; margin: 5mm 0 2mm; border: solid black; border-width: 1pt 0; }
dl div { flex: 1; padding: 3mm 3mm 3mm 0; }
dd { margin: 0; font-size: 12pt; font-weight: bold; }
table { width: 100%; margin-top: 4mm; border-collapse: collapse; }
tr, figure { page-break-inside: avoid; }
th, td { padding: 1.4mm 2mm; border-bottom: 0.5pt solid silver; text-align: left; vertical-align: top; }
tr > :not(:nth-child(2)), tr > :not(:nth-child(2)) small { white-space: nowrap; }
tr > :nth-child(2) { width: 100%; overflow-wrap: anywhere; }
tr > :nth-child(n + 4) { text-align: right; }
figure { display: inline-block; width: 48%; margin: 0 2% 5mm 0; vertical-align: top; overflow-wrap: anywhere; }
img { max-width: 100%; max-height: 105mm; margin-top: 1mm; }
`;
