package main

import (
	"bytes"
	"image"
	"image/color"
	"image/draw"
	"image/png"
	"sync"
)

const (
	cellPixels      = 30
	pageColumnCount = 24
	pageRowCount    = 30
)

type pageStyle struct{ paper, grid, ink color.RGBA }

var (
	worksheetStyle = pageStyle{color.RGBA{255, 255, 255, 255}, color.RGBA{235, 235, 235, 255}, color.RGBA{30, 30, 30, 255}}
	notebookStyle  = pageStyle{color.RGBA{246, 243, 232, 255}, color.RGBA{190, 205, 225, 255}, color.RGBA{35, 55, 150, 255}}

	// triangles holds vertices in cells.
	triangles = [][3]image.Point{{{2, 2}, {2, 8}, {10, 8}}, {{13, 9}, {22, 9}, {22, 2}}, {{4, 13}, {4, 25}, {19, 25}}}

	drawNotebookPage = sync.OnceValue(func() []byte { return drawTriangles(notebookStyle) })
)

// drawTriangles returns a PNG of three right triangles on squared paper.
func drawTriangles(style pageStyle) []byte {
	page := image.NewRGBA(image.Rect(0, 0, pageColumnCount*cellPixels, pageRowCount*cellPixels))
	draw.Draw(page, page.Bounds(), image.NewUniform(style.paper), image.Point{}, draw.Src)
	for index := range pageRowCount {
		drawLine(page, image.Pt(0, index), image.Pt(pageColumnCount, index), 1, style.grid)
		drawLine(page, image.Pt(index, 0), image.Pt(index, pageRowCount), 1, style.grid)
	}
	for _, vertices := range triangles {
		for index, vertex := range vertices {
			drawLine(page, vertex, vertices[(index+1)%len(vertices)], 4, style.ink)
		}
	}
	var encoded bytes.Buffer
	_ = png.Encode(&encoded, page) // writing to memory cannot fail
	return encoded.Bytes()
}

func drawLine(page draw.Image, fromCell, toCell image.Point, widthPixels int, ink color.Color) {
	const stepCount = pageRowCount * cellPixels
	from, delta := fromCell.Mul(cellPixels), toCell.Sub(fromCell).Mul(cellPixels)
	for step := range stepCount {
		dot := image.Rect(0, 0, widthPixels, widthPixels).Add(from.Add(delta.Mul(step).Div(stepCount)))
		draw.Draw(page, dot, image.NewUniform(ink), image.Point{}, draw.Src)
	}
}
