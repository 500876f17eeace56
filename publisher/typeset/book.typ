// Draws pages whose lines are already broken. All text arrives as JSON strings, so none of it can
// be read as Typst markup.
#let (frame, inks, styles, pages) = json("/volume.json")
#let inks = inks.pairs().map(((name, value)) => (name, rgb(value))).to-dict()
#let alignments = (justify: start, start: start, center: center, end: end)

#set document(date: none)
#set text(font: "Amiri", lang: "ar", fallback: false, hyphenate: false, overhang: false)
#set par(leading: 0pt, spacing: 0pt, linebreaks: "simple")
#set page(
  width: frame.width * 1pt,
  height: frame.height * 1pt,
  margin: (x: frame.side * 1pt, top: frame.top * 1pt, bottom: frame.bottom * 1pt),
  header-ascent: 10pt,
)

#let rule(length) = line(length: length, stroke: 0.6pt + inks.rule)
#let ornament = grid(
  columns: 3,
  gutter: 7pt,
  align: horizon,
  rule(54pt), rotate(45deg, square(size: 5pt, fill: inks.rule)), rule(54pt),
)

#let draw-run(run) = {
  if run.style == "plain" { text(run.text) }
  else if run.style == "ornament" { text(fill: inks.ochre, run.text) }
  else { text(fill: inks.lapis, run.text) }
}

#let draw-paragraph(paragraph, spacing) = {
  let style = styles.at(paragraph.kind)
  let unit = spacing * 1pt
  // Lines stand on a fixed pitch, whatever marks their letters carry.
  set text(
    font: style.font,
    lang: style.lang,
    size: style.size * 1pt,
    weight: style.weight,
    fill: inks.at(style.ink),
    top-edge: style.line * 0.66 * unit,
    bottom-edge: style.line * -0.34 * unit,
  )
  set align(alignments.at(style.align))
  let line-end = linebreak(justify: style.align == "justify")
  block(width: 100%, above: style.above * unit, below: 0pt, inset: (x: style.inset * 1pt), {
    par({
      paragraph.lines.map(runs => runs.map(draw-run).join()).join(line-end)
      if paragraph.runsOn { line-end }
    })
    if style.ruled { block(height: frame.ornament * unit, align(horizon, ornament)) }
  })
}

#let running-head((title, note, number)) = {
  set text(size: 13pt, fill: inks.ochre)
  grid(
    columns: (1fr, auto, auto),
    column-gutter: 6pt,
    align: bottom,
    title, note, text(size: 16pt, weight: "bold", number),
  )
  block(above: 8pt, rule(100%))
}

#for (at, sheet) in pages.enumerate() {
  page(header: if "head" in sheet { running-head(sheet.head) }, {
    // The title page starts lower down.
    if at == 0 { v(80pt) }
    sheet.paragraphs.map(paragraph => draw-paragraph(paragraph, sheet.spacing)).join()
  })
}
