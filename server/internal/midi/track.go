package midi

// Status bytes, without the channel, and meta event types.
const (
	noteOff         = 0x80
	noteOn          = 0x90
	programChange   = 0xC0
	channelPressure = 0xD0
	systemExclusive = 0xF0
	metaEvent       = 0xFF

	trackNameMeta = 0x03
	tempoMeta     = 0x51

	channelCount = 16
)

type span struct {
	key                uint8
	startTick, endTick int
}

type track struct {
	name           string
	tempoChanges   []tempoChange
	spansByChannel [channelCount][]span
}

type channelKey struct{ channel, key uint8 }

// parseTrack reads the events of an MTrk chunk. A note that is never released has no duration.
func parseTrack(chunk []byte) track {
	var result track
	var runningStatus byte
	soundingSpanIndexes := map[channelKey]int{}
	reader := &eventReader{data: chunk}
	for tick := reader.readVariableLength(); len(reader.data) > 0; tick += reader.readVariableLength() {
		status := runningStatus
		if reader.data[0] >= noteOff {
			status = reader.readByte()
		}
		switch kind := status & 0xF0; {
		case status == metaEvent:
			metaType := reader.readByte()
			result.addMetaEvent(tick, metaType, reader.readBytes(reader.readVariableLength()))
			continue
		case kind == systemExclusive:
			reader.readBytes(reader.readVariableLength())
			continue
		case kind == noteOn || kind == noteOff:
			note, velocity := channelKey{status & 0x0F, reader.readByte() & 0x7F}, reader.readByte()
			spans := &result.spansByChannel[note.channel]
			if index, isSounding := soundingSpanIndexes[note]; isSounding {
				(*spans)[index].endTick = tick
				delete(soundingSpanIndexes, note)
			}
			if kind == noteOn && velocity > 0 {
				soundingSpanIndexes[note] = len(*spans)
				*spans = append(*spans, span{note.key, tick, tick})
			}
		case kind == programChange || kind == channelPressure:
			reader.readBytes(1)
		default:
			reader.readBytes(2)
		}
		runningStatus = status
	}
	return result
}

func (t *track) addMetaEvent(tick int, metaType byte, content []byte) {
	switch {
	case metaType == trackNameMeta:
		t.name = string(content)
	case metaType == tempoMeta && len(content) == 3:
		t.tempoChanges = append(t.tempoChanges, tempoChange{tick, int(content[0])<<16 | int(content[1])<<8 | int(content[2])})
	}
}

// eventReader consumes data, and returns zeros past its end.
type eventReader struct {
	data []byte
}

func (r *eventReader) readBytes(count int) []byte {
	content := r.data[:min(count, len(r.data))]
	r.data = r.data[len(content):]
	return content
}

func (r *eventReader) readByte() byte {
	if len(r.data) == 0 {
		return 0
	}
	return r.readBytes(1)[0]
}

func (r *eventReader) readVariableLength() int {
	const maxBytes, continuationFlag = 4, 0x80
	value := 0
	for range maxBytes {
		current := r.readByte()
		value = value<<7 | int(current&^continuationFlag)
		if current&continuationFlag == 0 {
			break
		}
	}
	return value
}
