package accesstest

var messagingCases = accessCases{}
