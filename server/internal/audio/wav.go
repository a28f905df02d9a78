package audio

import "encoding/binary"

// EncodeWAV returns samples as a 16-bit mono WAV file.
func EncodeWAV(samples []int16, sampleRate int) []byte {
	const headerBytes, formatChunkBytes, pcmFormat, channelCount = 44, 16, 1, 1
	dataBytes := len(samples) * bytesPerSample
	order := binary.LittleEndian

	file := append(make([]byte, 0, headerBytes+dataBytes), "RIFF"...)
	file = order.AppendUint32(file, uint32(headerBytes-8+dataBytes))
	file = append(file, "WAVEfmt "...)
	file = order.AppendUint32(file, formatChunkBytes)
	file = order.AppendUint16(file, pcmFormat)
	file = order.AppendUint16(file, channelCount)
	file = order.AppendUint32(file, uint32(sampleRate))
	file = order.AppendUint32(file, uint32(sampleRate*bytesPerSample))
	file = order.AppendUint16(file, bytesPerSample)
	file = order.AppendUint16(file, 8*bytesPerSample)
	file = append(file, "data"...)
	file = order.AppendUint32(file, uint32(dataBytes))
	for _, sample := range samples {
		file = order.AppendUint16(file, uint16(sample))
	}
	return file
}
