package main

import (
	"context"
	"errors"
	"net"
	"testing"
)

var errGuarded = errors.New("the guarded dialer was called")

func stubGuardedDial(context.Context, string, string) (net.Conn, error) {
	return nil, errGuarded
}

func TestFixtureHostConnectsToTheSitesAddress(t *testing.T) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		t.Fatal(err)
	}
	defer listener.Close()
	sitesAddress := listener.Addr().String()

	connection, err := routeFixtureHosts(sitesAddress)(stubGuardedDial)(t.Context(), "tcp", "mendit.example:80")
	if err != nil {
		t.Fatal(err)
	}
	defer connection.Close()

	if remoteAddress := connection.RemoteAddr().String(); remoteAddress != sitesAddress {
		t.Errorf("remote address = %s, expected %s", remoteAddress, sitesAddress)
	}
}

func TestOtherHostUsesTheGuardedDialer(t *testing.T) {
	_, err := routeFixtureHosts("")(stubGuardedDial)(t.Context(), "tcp", "mendit.example.test:80")
	if !errors.Is(err, errGuarded) {
		t.Errorf("error = %v, expected %v", err, errGuarded)
	}
}
