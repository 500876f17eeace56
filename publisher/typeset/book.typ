// All text arrives as JSON strings, so none of it can be read as Typst markup.
#let (page: frame, inks, styles, sheets) = json("/volume.json")
#let ink(name) = rgb(inks.at(name))
#let alignments = (justify: start, start: start, center: center, end: end)

#set document(date: none)
#set text(font: "Amiri", lang: "ar", fallback: false, hyphenate: false, overhang: false)
#set par(leading: 0pt, spacing: 0pt)
#set page(
  width: frame.width * 1pt,
  height: frame.height * 1pt,
  margin: (x: frame.side * 1pt, top: frame.top * 1pt, bottom: frame.bottom * 1pt),
  header-ascent: 10pt,
)

#let rule(length) = line(length: length, stroke: 0.6pt + ink("rule"))
#let ornament = grid(
  columns: 3,
  gutter: 7pt,
  align: horizon,
  rule(54pt), rotate(45deg, square(size: 5pt, fill: ink("rule"))), rule(54pt),
)

// A mark stands between the pieces of a run. The page on which each one lands is reported below.
#let mark = [#metadata(none)<word>]
#let set-run((style, pieces)) = {
  let body = pieces.map(text).join(mark)
  if style == "plain" { body }
  else if style == "quran" { text(fill: ink("lapis"), body) }
  else if style == "number" { text(fill: ink("ochre"), weight: "bold", body) }
  else { text(fill: ink("ochre"), body) }
}

#let set-block((kind, runs)) = {
  let style = styles.at(kind)
  // Lines stand on a fixed pitch, whatever marks their letters carry.
  set text(
    font: style.font,
    lang: style.lang,
    size: style.size * 1pt,
    weight: if style.bold { "bold" } else { "regular" },
    fill: ink(style.ink),
    top-edge: style.line * 0.66pt,
    bottom-edge: style.line * -0.34pt,
  )
  set par(justify: style.align == "justify")
  set align(alignments.at(style.align))
  block(
    width: 100%,
    above: style.above * 1pt,
    below: 0pt,
    inset: (x: if kind.starts-with("verse") { 22pt } else { 0pt }),
    sticky: style.keepWithNext,
    {
      par(runs.map(set-run).join())
      if style.ruled { block(inset: (y: 6pt), ornament) }
    },
  )
}

#let running-head(sheet) = {
  set text(size: 13pt, fill: ink("ochre"))
  grid(
    columns: (1fr, auto),
    align: bottom,
    sheet.head,
    text(size: 16pt, weight: "bold", sheet.folio),
  )
  block(above: 8pt, rule(100%))
}

#let pages-of(label) = query(label).map(found => found.location().page())
#let report = context [#metadata((sheets: pages-of(<sheet>), words: pages-of(<word>)))<pages>]

#for (at, sheet) in sheets.enumerate() {
  page(header: if sheet.head != none { running-head(sheet) }, {
    [#metadata(none)<sheet>]
    // The title page is the one that holds the report, and the one that starts lower down.
    if at == 0 { report + v(80pt) }
    sheet.blocks.map(set-block).join()
  })
}
