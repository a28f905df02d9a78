package httpapi_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"

	"querent/internal/app/apptest"
	"querent/internal/chat/chattest"
	"querent/internal/httpapi"
)

func mustRequestAnswer(t *testing.T, client *apptest.Client, threadID uuid.UUID, request httpapi.AnswerRequest) httpapi.Message {
	t.Helper()
	message, err := client.RequestAnswer(t.Context(), threadID, request)
	if err != nil {
		t.Fatal(err)
	}
	return message
}

func requireEvents(t *testing.T, server *apptest.Server, path string, request any, expectedNames ...string) []apptest.Event {
	t.Helper()
	events, err := server.PostForEvents(t.Context(), path, request)
	var names []string
	for _, event := range events {
		names = append(names, event.Name)
	}
	if err != nil || !slices.Equal(slices.Compact(names), expectedNames) {
		t.Fatalf("events = %v, error = %v, expected %q", events, err, expectedNames)
	}
	return events
}

func TestAnswerStreamsLinksThenTextThenDone(t *testing.T) {
	server := startZipperServer(t, apptest.Options{})
	requireEvents(t, server, "/threads/"+ownedID+"/messages", apptest.NewAnswerRequest("fix zipper"), "links", "delta", "done")
}

func TestAnswerEndsWithAnErrorEventWhenTheModelFailsMidway(t *testing.T) {
	model := chattest.StartWithReply(t, chattest.Reply{Text: "Use pliers. Then", Ending: chattest.ClosedConnection})
	server := startZipperServer(t, apptest.Options{Environment: map[string]string{"CHAT_URL": model.URL}})
	requireEvents(t, server, "/threads/"+ownedID+"/messages", apptest.NewAnswerRequest("fix zipper"), "links", "delta", "error")
}

func TestAnswerRefusesAnInvalidRequest(t *testing.T) {
	server := apptest.Start(t, apptest.Options{})
	withPhoto := apptest.NewAnswerRequest("what is this?")
	withPhoto.Messages[0].ImageBase64 = "not base64"
	for name, request := range map[string]httpapi.AnswerRequest{
		"blank question":      apptest.NewAnswerRequest(" "),
		"long question":       apptest.NewAnswerRequest(strings.Repeat("a", 2001)),
		"ends with an answer": apptest.NewAnswerRequest("fix zipper", "Use pliers."),
		"invalid photo":       withPhoto,
	} {
		t.Run(name, func(t *testing.T) {
			_, err := server.RequestAnswer(t.Context(), uuid.New(), request)
			apptest.RequireProblem(t, err, http.StatusBadRequest)
		})
	}
}

func TestRegenerateNeedsItsFlag(t *testing.T) {
	server := apptest.Start(t, apptest.Options{})
	if err := server.App.NewFeatureService().Set(t.Context(), "regenerate", []string{"FR"}, nil); err != nil {
		t.Fatal(err)
	}
	request := apptest.NewAnswerRequest("fix zipper", "Use pliers.")
	request.Action = httpapi.AnswerActionRegenerate
	_, err := server.RequestAnswer(t.Context(), uuid.New(), request)
	apptest.RequireProblem(t, err, http.StatusForbidden)
}

func TestThreadStorage(t *testing.T) {
	server := startZipperServer(t, apptest.Options{})
	signIn := func(t *testing.T) *apptest.Client {
		client, _ := server.SignIn(t, uuid.NewString()+"@example.com")
		return client
	}
	listMessages := func(t *testing.T, client *apptest.Client) (messages []httpapi.Message) {
		var list httpapi.ThreadsResponse
		mustSendJSON(t, client, http.MethodGet, "/threads", nil, &list)
		for _, thread := range list.Threads {
			var response httpapi.MessagesResponse
			mustSendJSON(t, client, http.MethodGet, "/threads/"+thread.ID.String()+"/messages", nil, &response)
			messages = append(messages, response.Messages...)
		}
		return messages
	}
	requireMessageCount := func(t *testing.T, client *apptest.Client, expected int) {
		t.Helper()
		if messages := listMessages(t, client); len(messages) != expected {
			t.Errorf("messages = %+v, expected %d", messages, expected)
		}
	}

	t.Run("a seeded thread is stored in order with the answer's links", func(t *testing.T) {
		client := signIn(t)
		mustRequestAnswer(t, client, uuid.New(), apptest.NewAnswerRequest("fix zipper", "Tighten it.", "with pliers?"))
		if messages := listMessages(t, client); len(messages) != 4 || messages[1].Text != "Tighten it." || len(messages[3].Links) == 0 {
			t.Errorf("messages = %+v", messages)
		}
	})

	t.Run("a repeated request duplicates nothing", func(t *testing.T) {
		client, threadID, request := signIn(t), uuid.New(), apptest.NewAnswerRequest("fix zipper")
		mustRequestAnswer(t, client, threadID, request)
		mustRequestAnswer(t, client, threadID, request)
		requireMessageCount(t, client, 2)
	})

	t.Run("regenerate replaces the stored answer", func(t *testing.T) {
		client, request := signIn(t), apptest.NewAnswerRequest("fix zipper", "Tighten it.")
		request.Action = httpapi.AnswerActionRegenerate
		replacement := mustRequestAnswer(t, client, uuid.New(), request)
		if messages := listMessages(t, client); len(messages) != 2 || messages[1].Text != replacement.Text {
			t.Errorf("messages = %+v", messages)
		}
	})

	t.Run("nothing is stored with save history off", func(t *testing.T) {
		client := signIn(t)
		mustSendJSON(t, client, http.MethodPatch, "/me", map[string]bool{"saveHistory": false}, nil)
		mustRequestAnswer(t, client, uuid.New(), apptest.NewAnswerRequest("fix zipper"))
		requireMessageCount(t, client, 0)
	})

	t.Run("nothing is stored of a device-only thread", func(t *testing.T) {
		client, request := signIn(t), apptest.NewAnswerRequest("fix zipper")
		request.DeviceOnly = true
		mustRequestAnswer(t, client, uuid.New(), request)
		requireMessageCount(t, client, 0)
	})

	t.Run("context does not restore deleted messages", func(t *testing.T) {
		client, request := signIn(t), apptest.NewAnswerRequest("fix zipper", "Tighten it.", "with pliers?")
		request.Messages[0].IsStored, request.Messages[1].IsStored = true, true
		mustRequestAnswer(t, client, uuid.New(), request)
		requireMessageCount(t, client, 2)
	})

	t.Run("a deleted thread is gone", func(t *testing.T) {
		client, threadID := signIn(t), uuid.New()
		mustRequestAnswer(t, client, threadID, apptest.NewAnswerRequest("fix zipper"))
		mustSendJSON(t, client, http.MethodDelete, "/threads/"+threadID.String(), nil, nil)
		requireMessageCount(t, client, 0)
	})

	t.Run("a bulk deletion removes only the messages in its range", func(t *testing.T) {
		client, oldThreadID := signIn(t), uuid.New()
		mustRequestAnswer(t, client, oldThreadID, apptest.NewAnswerRequest("boil an egg"))
		if _, err := server.App.Pool.Exec(t.Context(), "UPDATE thread_messages SET created_at = now() - interval '1 day' WHERE thread_id = $1", oldThreadID); err != nil {
			t.Fatal(err)
		}
		mustRequestAnswer(t, client, uuid.New(), apptest.NewAnswerRequest("fix zipper"))
		mustSendJSON(t, client, http.MethodDelete, "/history?since="+time.Now().Add(-15*time.Minute).UTC().Format(time.RFC3339), nil, nil)
		if messages := listMessages(t, client); len(messages) != 2 || messages[0].ThreadID != oldThreadID {
			t.Errorf("messages = %+v", messages)
		}
	})

	owner, ownedThreadID := signIn(t), uuid.New()
	ownedAnswer := mustRequestAnswer(t, owner, ownedThreadID, apptest.NewAnswerRequest("fix zipper"))
	for name, edit := range map[string]func(*uuid.UUID, *httpapi.AnswerRequest){
		"thread id":  func(threadID *uuid.UUID, _ *httpapi.AnswerRequest) { *threadID = ownedThreadID },
		"message id": func(_ *uuid.UUID, request *httpapi.AnswerRequest) { request.Messages[0].ID = ownedAnswer.ID },
		"answer id":  func(_ *uuid.UUID, request *httpapi.AnswerRequest) { request.AnswerID = ownedAnswer.ID },
	} {
		t.Run("another user's "+name+" is not found", func(t *testing.T) {
			threadID, request := uuid.New(), apptest.NewAnswerRequest("boil an egg")
			edit(&threadID, &request)
			_, err := signIn(t).RequestAnswer(t.Context(), threadID, request)
			apptest.RequireProblem(t, err, http.StatusNotFound)
			if messages := listMessages(t, owner); len(messages) != 2 || messages[1].Text != ownedAnswer.Text {
				t.Errorf("the owner's messages = %+v", messages)
			}
		})
	}

	t.Run("threads expire after 18 months", func(t *testing.T) {
		if err := server.App.Threads.DeleteExpired(t.Context(), time.Now().AddDate(0, 19, 0)); err != nil {
			t.Fatal(err)
		}
		requireMessageCount(t, owner, 0)
	})
}
