package tflite

import (
	"fmt"
	"slices"
	"sync"
)

// kernel computes one operator. It overwrites all of output.
type kernel func(output []float32, inputs [][]float32)

// Model is a compiled Graph. It is safe for concurrent use; one Run uses one core.
type Model struct {
	graph   Graph
	kernels []kernel
	// workspaces holds one []float32 per tensor, as *[][]float32.
	workspaces sync.Pool
}

// Output is the result of a classifier.
type Output struct {
	Probabilities []float32
	// Embedding is the output of the average pool.
	Embedding []float32
}

// Compile prepares graph for Run.
func Compile(graph Graph) (*Model, error) {
	model := &Model{graph: graph}
	for index, operator := range graph.Operators {
		compiled, err := compileOperator(graph, operator)
		if err != nil {
			return nil, fmt.Errorf("operator %d: %w", index, err)
		}
		model.kernels = append(model.kernels, compiled)
	}
	model.workspaces.New = func() any { return allocateWorkspace(graph) }
	return model, nil
}

// GetInputEdge returns the width and height of the square RGB image that Run takes.
func (m *Model) GetInputEdge() int {
	return m.graph.Tensors[m.graph.Input].Shape[1]
}

// CountClasses returns the length of Output.Probabilities.
func (m *Model) CountClasses() int {
	return m.graph.Tensors[m.graph.Output].CountElements()
}

// Run classifies input, whose values are in row, column, channel order and between -1 and 1.
func (m *Model) Run(input []float32) Output {
	workspace := m.workspaces.Get().(*[][]float32)
	defer m.workspaces.Put(workspace)
	tensors := *workspace
	copy(tensors[m.graph.Input], input)

	var output Output
	var inputs [][]float32
	for index, operator := range m.graph.Operators {
		inputs = inputs[:0]
		for _, tensor := range operator.Inputs {
			inputs = append(inputs, tensors[tensor])
		}
		m.kernels[index](tensors[operator.Output], inputs)
		if operator.Kind == AveragePool {
			output.Embedding = slices.Clone(tensors[operator.Output])
		}
	}
	output.Probabilities = slices.Clone(tensors[m.graph.Output])
	return output
}

// allocateWorkspace gives each variable tensor a buffer. A buffer is reused after the last operator
// that reads it, which keeps the working set in the CPU cache.
func allocateWorkspace(graph Graph) *[][]float32 {
	lastReaders := map[int]int{}
	for index, operator := range graph.Operators {
		for _, tensor := range operator.Inputs {
			lastReaders[tensor] = index
		}
	}
	tensors := make([][]float32, len(graph.Tensors))
	var freeBuffers [][]float32
	allocate := func(tensor int) {
		length := graph.Tensors[tensor].CountElements()
		index := slices.IndexFunc(freeBuffers, func(buffer []float32) bool { return cap(buffer) >= length })
		if index < 0 {
			tensors[tensor] = make([]float32, length)
			return
		}
		tensors[tensor] = freeBuffers[index][:length]
		freeBuffers = slices.Delete(freeBuffers, index, index+1)
	}
	allocate(graph.Input)
	for index, operator := range graph.Operators {
		allocate(operator.Output)
		for _, tensor := range slices.Compact(slices.Clone(operator.Inputs)) {
			if lastReaders[tensor] == index && tensors[tensor] != nil {
				freeBuffers = append(freeBuffers, tensors[tensor])
			}
		}
	}
	return &tensors
}
